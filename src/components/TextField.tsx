import {
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../config/layout';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../config/typography';
import { SheetOpeningContext } from '../context/SheetOpeningContext';
import { createStylesHook, useColors, useThemeScheme } from '../context/ThemeContext';
import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  /** The accessibility label, and the placeholder unless one is given. */
  label: string;
  errorMessage?: string;
  /** Marks the frame when the message is shown elsewhere. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  isInvalid = errorMessage !== undefined,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  autoFocus = false,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // While a sheet opens, its field is measured below the window and would be scrolled out of view,
  // and Android shows no keyboard for a window that does not have the focus yet.
  const isSheetOpening = use(SheetOpeningContext);
  const [isFocusDeferred] = useState(autoFocus && isSheetOpening);
  const hasFocusedRef = useRef(false);
  useEffect(() => {
    if (isFocusDeferred && !isSheetOpening && !hasFocusedRef.current) {
      inputRef.current?.focus();
    }
  }, [isFocusDeferred, isSheetOpening]);

  return (
    <View style={[styles.container, containerStyle]}>
      <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {leading}
        <TextInput
          ref={inputRef}
          autoFocus={autoFocus && !isFocusDeferred}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            hasFocusedRef.current = true;
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const BORDER_WIDTH = 1;

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.field - 2 * BORDER_WIDTH,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { textAlignVertical: 'top' },
}));

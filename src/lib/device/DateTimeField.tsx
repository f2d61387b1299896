import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { COLORS, type ColorScheme } from '../../config/colors';

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  /** The accessibility label. */
  label: string;
  value: Date;
  colorScheme: ColorScheme;
  onChange: (value: Date) => void;
  /** The picker has closed itself, and the caller must unmount it. */
  onClose: () => void;
}

/** The system picker, shown while mounted: a dialog on Android, and inline on iOS. */
export const DateTimeField = Platform.OS === 'android' ? DialogPicker : InlinePicker;

function InlinePicker({
  mode,
  label,
  value,
  colorScheme,
  onChange,
}: DateTimeFieldProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      themeVariant={colorScheme}
      accentColor={COLORS[colorScheme].primary}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.inlinePicker}
    />
  );
}

/** The library's component resets the dialog on each render, so this uses its imperative API. */
function DialogPicker({ mode, value, onChange, onClose }: DateTimeFieldProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});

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
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

function InlinePicker({
  mode,
  label,
  value,
  colorScheme,
  onChange,
}: DateTimeFieldProps): ReactElement {
  // iOS reports only changes, so the value that it starts with could not otherwise be chosen.
  useMountEffect(() => onChange(value));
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
  useMountEffect(() =>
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
  return null;
}

function useMountEffect(onMount: () => void): void {
  const handleMount = useEffectEvent(onMount);
  useEffect(() => {
    handleMount();
  }, []);
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});

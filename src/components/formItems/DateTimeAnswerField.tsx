import { format } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../../config/layout';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook, useThemeScheme } from '../../context/ThemeContext';
import {
  type DateTimeMode,
  formatDateTimeAnswer,
  parseDateTimeAnswer,
} from '../../domain/forms/itemEdits/dateTimeAnswers';
import { formatClockTime } from '../../i18n/format';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface DateTimeAnswerFieldProps {
  mode: DateTimeMode;
  /** Whether the year of a date is shown. `answer` always has one. */
  hasYear?: boolean;
  /** The accessibility label. */
  label: string;
  placeholder: string;
  clearLabel: string;
  /** `YYYY-MM-DD` or `HH:MM`. */
  answer: string | null;
  onChange: (answer: string | null) => void;
}

/** Shows a date or time answer, and opens the system picker to change it. */
export function DateTimeAnswerField({
  mode,
  hasYear = false,
  label,
  placeholder,
  clearLabel,
  answer,
  onChange,
}: DateTimeAnswerFieldProps): ReactElement {
  const styles = useStyles();
  const { DateTimeField } = useServices().device;
  const colorScheme = useThemeScheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = answer === null ? null : parseDateTimeAnswer(answer, mode);
  const valueText = date ? formatValue(date, mode, hasYear) : placeholder;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function clearAnswer(): void {
    setIsPickerOpen(false);
    onChange(null);
  }

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${valueText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={styles.field}
        >
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} />
          <Text color={date ? 'text' : 'textSecondary'} style={styles.value}>
            {valueText}
          </Text>
          <Icon name={isPickerOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
        {date && <IconButton icon="close" label={clearLabel} onPress={clearAnswer} />}
      </View>
      {isPickerOpen && (
        <DateTimeField
          mode={mode}
          label={label}
          value={date ?? new Date()}
          colorScheme={colorScheme}
          onChange={(value) => onChange(formatDateTimeAnswer(value, mode))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function formatValue(date: Date, mode: DateTimeMode, hasYear: boolean): string {
  const datePattern = hasYear ? 'EEE d MMM yyyy' : 'd MMMM';
  return mode === 'date' ? format(date, datePattern) : formatClockTime(date.getTime());
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.field,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
  },
  value: { flex: 1 },
}));

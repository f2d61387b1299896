import { format } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useServices } from '../../../../context/ServicesContext';
import { useThemeScheme } from '../../../../context/ThemeContext';
import {
  type DateTimeMode,
  formatDateTimeAnswer,
  parseDateTimeAnswer,
} from '../../../../domain/forms/itemEdits/dateTimeAnswers';
import { useAnswerDefault } from '../../../../hooks/sharing/useAnswerDefault';
import { formatClockTime } from '../../../../i18n/format';
import { FieldGroup } from '../fields/FieldGroup';
import { useBoxStyles } from '../fields/useBoxStyles';

interface AnswerDefaultFieldProps {
  questionId: string;
  mode: DateTimeMode;
}

export function AnswerDefaultField({ questionId, mode }: AnswerDefaultFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimeField } = useServices().device;
  const { box, fill } = useBoxStyles();
  const colorScheme = useThemeScheme();
  const [answer, setAnswer] = useAnswerDefault(questionId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t(`inspector.answerDefault.${mode}`);
  const date = answer === null ? null : parseDateTimeAnswer(answer, mode);
  const valueText = date ? formatValue(date, mode) : t('inspector.answerDefault.none');

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function clearDefault(): void {
    setIsPickerOpen(false);
    setAnswer(null);
  }

  return (
    <FieldGroup heading={label} hint={t('inspector.answerDefault.hint')}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${valueText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={[box, fill]}
        >
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} />
          <Text color={date ? 'text' : 'textSecondary'} style={fill}>
            {valueText}
          </Text>
          <Icon name={isPickerOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
        {date && (
          <IconButton
            icon="close"
            label={t('inspector.answerDefault.clear')}
            onPress={clearDefault}
          />
        )}
      </View>
      {isPickerOpen && (
        <DateTimeField
          mode={mode}
          label={label}
          value={date ?? new Date()}
          colorScheme={colorScheme}
          onChange={(value) => setAnswer(formatDateTimeAnswer(value, mode))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldGroup>
  );
}

function formatValue(date: Date, mode: DateTimeMode): string {
  return mode === 'date' ? format(date, 'EEE d MMM yyyy') : formatClockTime(date.getTime());
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});

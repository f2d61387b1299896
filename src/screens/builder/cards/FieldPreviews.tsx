import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlaceholderField } from '../../../components/formItems/PlaceholderField';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../config/layout';
import { createStylesHook } from '../../../context/ThemeContext';
import type { Question } from '../../../domain/forms/types';

interface TextPreviewProps {
  isParagraph: boolean;
  answerKey: readonly string[];
}

export function TextPreview({ isParagraph, answerKey }: TextPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasAnswerKey = answerKey.length > 0;
  return (
    <View style={[styles.textField, !isParagraph && !hasAnswerKey && styles.shortTextField]}>
      {hasAnswerKey && <Icon name="checkmark-circle" size={19} color="success" />}
      <Text
        variant="caption"
        color={hasAnswerKey ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.text}
      >
        {hasAnswerKey
          ? answerKey.join(' · ')
          : t(`builder.placeholder.${isParagraph ? 'paragraph' : 'shortText'}`)}
      </Text>
    </View>
  );
}

export function DateTimePreview({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dateQuestion, timeQuestion } = question;
  return (
    <View style={styles.fields}>
      {dateQuestion && (
        <PlaceholderField
          icon="calendar-outline"
          label={t(`builder.placeholder.${dateQuestion.includeYear ? 'dateWithYear' : 'date'}`)}
        />
      )}
      {(timeQuestion ?? dateQuestion?.includeTime) && (
        <PlaceholderField
          icon={timeQuestion?.duration ? 'timer-outline' : 'time-outline'}
          label={t(`builder.placeholder.${timeQuestion?.duration ? 'duration' : 'time'}`)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  textField: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  shortTextField: { width: '70%' },
  text: { flex: 1 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));

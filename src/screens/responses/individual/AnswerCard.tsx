import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { getRatingIcon } from '../../../components/formItems/ratingIcons';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../config/layout';
import { getAnswerKey } from '../../../domain/forms/itemEdits/normalizeQuestions';
import type { CompactResponse } from '../../../domain/responses/compactResponse';
import { getMark } from '../../../domain/responses/marks';
import type { ResponseQuestion } from '../../../domain/responses/responseQuestions';
import { formatAnswer } from '../formatAnswer';
import { getFullQuestionTitle } from '../labels';
import { MarkChip } from './MarkChip';

interface AnswerCardProps {
  question: ResponseQuestion;
  response: CompactResponse;
  isInteractive: boolean;
  onOpenInGoogleForms: () => void;
}

export function AnswerCard({
  question,
  response,
  isInteractive,
  onOpenInGoogleForms,
}: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const values = response.answers[question.questionId] ?? [];
  const valueIcon = getValueIcon(question);
  const mark = getMark(question, response);
  const answerKey = mark === 'correct' ? [] : getAnswerKey(question.grading);
  const hasAlternatives = answerKey.length > 1 && !hasCheckboxes(question);
  const isUnmarked = mark === 'unmarked';
  const hasFiles = question.type === 'fileUpload' && values.length > 0;

  return (
    <Card testID="responses-answer-card" style={styles.card}>
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {getFullQuestionTitle(question)}
        </Text>
        <MarkChip question={question} response={response} />
      </View>
      {values.length === 0 && (
        <Text color="textSecondary">{t('responses.individual.noAnswer')}</Text>
      )}
      {values.map((value, index) => (
        <View key={index} style={styles.row}>
          {valueIcon && <Icon name={valueIcon} size={18} color="primary" />}
          <Text variant="cardTitle" weight="medium" style={styles.text}>
            {formatAnswer(question, value)}
          </Text>
        </View>
      ))}
      {answerKey.length > 0 && (
        <Text variant="caption" color="success">
          {t(`responses.individual.${hasAlternatives ? 'acceptedAnswers' : 'correctAnswer'}`, {
            answer: answerKey.join('; '),
          })}
        </Text>
      )}
      {(isUnmarked || hasFiles) && (
        <Button
          variant="secondary"
          size="medium"
          icon="open-outline"
          label={t(
            isUnmarked ? 'responses.individual.markInGoogleForms' : 'common.openInGoogleForms',
          )}
          isDisabled={!isInteractive}
          onPress={onOpenInGoogleForms}
          style={styles.link}
        />
      )}
    </Card>
  );
}

function hasCheckboxes({ type }: ResponseQuestion): boolean {
  return type === 'checkbox' || type === 'checkboxGrid';
}

function getValueIcon(question: ResponseQuestion): IconName | null {
  if (question.ratingQuestion) {
    return getRatingIcon(question.ratingQuestion.iconType, true);
  }
  if (question.type === 'fileUpload') {
    return 'document-attach-outline';
  }
  return hasCheckboxes(question) ? 'checkbox' : null;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, minWidth: 0 },
  link: { marginTop: SPACING.sm },
});

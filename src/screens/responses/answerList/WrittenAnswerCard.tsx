import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../config/layout';
import type { Respondent } from '../../../domain/responses/respondents';
import type { ResponseQuestion } from '../../../domain/responses/responseQuestions';
import { useSubmittedTime } from '../../../hooks/responses/useSubmittedTime';
import { MarkChip } from '../individual/MarkChip';
import { getRespondentName } from '../labels';

interface WrittenAnswerCardProps {
  question: ResponseQuestion;
  respondent: Respondent;
  text: string;
  onPress: (respondent: Respondent) => void;
}

export function WrittenAnswerCard({
  question,
  respondent,
  text,
  onPress,
}: WrittenAnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const time = useSubmittedTime(respondent.response);
  const name = getRespondentName(respondent);
  return (
    <Touchable
      testID="answer-list-row"
      accessibilityHint={t('responses.answerList.openHint')}
      onPress={() => onPress(respondent)}
    >
      <Card style={styles.card}>
        <View style={styles.texts}>
          <Text>{text}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {name === text.trim() ? time : `${name} · ${time}`}
          </Text>
        </View>
        <MarkChip question={question} response={respondent.response} />
        <Icon name="chevron-forward" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { GradientCard } from '../../../components/GradientCard';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../config/layout';
import { getMark, getScore } from '../../../domain/responses/marks';
import type { Respondent } from '../../../domain/responses/respondents';
import type { ResponseQuestion } from '../../../domain/responses/responseQuestions';
import { ScoreRing } from '../charts/ScoreRing';
import { formatScore, getRespondentName } from '../labels';

export interface RespondentCardProps {
  respondent: Respondent;
  questions: readonly ResponseQuestion[];
  maxScore: number | null;
}

export function RespondentCard({
  respondent,
  questions,
  maxScore,
}: RespondentCardProps): ReactElement {
  const { t } = useTranslation();
  const { response } = respondent;
  const score = getScore(response);
  const answeredCount = questions.filter(({ questionId }) => questionId in response.answers).length;
  const unmarkedCount = questions.filter(
    (question) => getMark(question, response) === 'unmarked',
  ).length;

  return (
    <GradientCard style={styles.card}>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={maxScore === null ? 'heading' : 'cardTitle'}
          color="onGradient"
          numberOfLines={2}
        >
          {getRespondentName(respondent)}
        </Text>
        {maxScore === null ? (
          <Text variant="caption" color="onGradientSecondary">
            {t('responses.individual.answeredCount', { answeredCount, count: questions.length })}
          </Text>
        ) : (
          <View accessible style={styles.score}>
            <Text variant="caption" color="onGradientSecondary">
              {t('responses.individual.score')}
            </Text>
            <Text variant="screenTitle" color="onGradient">
              {formatScore(score, maxScore)}
            </Text>
          </View>
        )}
        {unmarkedCount > 0 && (
          <Chip
            tone="onGradient"
            icon="create-outline"
            label={t('responses.individual.unmarkedCount', { count: unmarkedCount })}
            style={styles.chip}
          />
        )}
      </View>
      {maxScore !== null && <ScoreRing fraction={score / maxScore} />}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  score: { marginTop: SPACING.sm },
  chip: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});

import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ScaleLabels } from '../../../components/formItems/ScaleLabels';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../config/layout';
import { useFormLocalId } from '../../../context/FormContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { getCorrectPercent } from '../../../domain/responses/quizInsights';
import {
  type QuestionSummary,
  selectTopOptions,
} from '../../../domain/responses/summarizeQuestion';
import { Histogram } from '../charts/Histogram';
import { OptionBar } from '../charts/OptionBar';
import { formatWrittenAnswer } from '../formatAnswer';
import {
  describeOptionCount,
  formatAverage,
  formatPercent,
  getFullQuestionTitle,
  getQuestionTitle,
} from '../labels';
import { SummaryCard } from './SummaryCard';

const MAX_BAR_COUNT = 12;
const LATEST_ANSWER_COUNT = 3;

export function QuestionCard({ summary }: { summary: QuestionSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const localId = useFormLocalId();
  const { question, optionCounts, textResponses } = summary;
  const rowTitle = question.rowQuestion?.title;
  const hasHiddenOptions = optionCounts.length > MAX_BAR_COUNT;
  const seeAllLabel = hasHiddenOptions
    ? t('responses.question.seeAllOptions', { count: optionCounts.length })
    : t('responses.question.seeAll');

  return (
    <SummaryCard
      groupTitle={rowTitle ? getQuestionTitle(question) : undefined}
      title={rowTitle || getQuestionTitle(question)}
      detail={getDetail(summary, t)}
    >
      {summary.answerCount > 0 && <QuestionChart summary={summary} />}
      {textResponses.length > 0 && (
        <View style={styles.answers}>
          {summary.chart === 'bars' && (
            <Text variant="caption" color="textSecondary">
              {t('responses.question.otherAnswers')}
            </Text>
          )}
          {textResponses
            .slice(-LATEST_ANSWER_COUNT)
            .reverse()
            .map((response) => (
              <View key={response.responseId} style={styles.answer}>
                <Text numberOfLines={4}>{formatWrittenAnswer(summary, response)}</Text>
              </View>
            ))}
        </View>
      )}
      {(textResponses.length > 0 || hasHiddenOptions) && (
        <Button
          variant="text"
          size="medium"
          label={seeAllLabel}
          accessibilityLabel={t('responses.question.seeAllLabel', {
            label: seeAllLabel,
            title: getFullQuestionTitle(question),
          })}
          onPress={() =>
            navigation.navigate('AnswerList', { localId, questionId: question.questionId })
          }
          style={styles.seeAll}
        />
      )}
    </SummaryCard>
  );
}

function QuestionChart({ summary }: { summary: QuestionSummary }): ReactElement {
  const { chart, optionCounts, question } = summary;
  if (chart !== 'histogram') {
    return (
      <>
        {selectTopOptions(optionCounts, MAX_BAR_COUNT).map((optionCount) => (
          <OptionBar key={optionCount.value} optionCount={optionCount} />
        ))}
      </>
    );
  }
  const bins = optionCounts.map((optionCount) => ({
    label: optionCount.value,
    count: optionCount.count,
    accessibilityLabel: describeOptionCount(optionCount),
  }));
  return (
    <>
      <Histogram bins={bins} tone="violet" />
      {question.scaleQuestion && <ScaleLabels scale={question.scaleQuestion} />}
    </>
  );
}

function getDetail(summary: QuestionSummary, t: TFunction): string {
  const { chart, answerCount: count, average, markedCount } = summary;
  const isSample = chart === 'none' && count > LATEST_ANSWER_COUNT;
  const parts: string[] = [
    t(isSample ? 'responses.question.latestOf' : 'responses.answerCount', { count }),
  ];
  if (average !== null) {
    parts.push(t('responses.question.average', { average: formatAverage(average) }));
  }
  if (markedCount > 0) {
    parts.push(
      t('responses.quiz.correctPercent', { percent: formatPercent(getCorrectPercent(summary)) }),
    );
  }
  return parts.join(' · ');
}

const useStyles = createStylesHook((colors) => ({
  answers: { gap: 6 },
  answer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  seeAll: { marginTop: -SPACING.xs, marginBottom: -10 },
}));

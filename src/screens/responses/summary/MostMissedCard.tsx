import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPercent } from '../../../domain/responses/percent';
import type { AnswerTally } from '../../../domain/responses/tallyAnswers';
import { BarRow } from '../charts/BarRow';
import { formatPercent, getFullQuestionTitle } from '../labels';
import { SummaryCard } from './SummaryCard';

export function MostMissedCard({ tallies }: { tallies: readonly AnswerTally[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <SummaryCard
      title={t('responses.quiz.mostMissed')}
      detail={t('responses.quiz.mostMissedDetail')}
    >
      {tallies.map(({ question, markedCount, correctCount }) => {
        const title = getFullQuestionTitle(question);
        const count = markedCount - correctCount;
        const percent = getPercent(count, markedCount);
        return (
          <BarRow
            key={question.questionId}
            label={title}
            percent={percent}
            count={count}
            tone="danger"
            accessibilityLabel={t('responses.quiz.missedLabel', {
              title,
              percent: formatPercent(percent),
              answerCount: t('responses.answerCount', { count }),
            })}
          />
        );
      })}
    </SummaryCard>
  );
}

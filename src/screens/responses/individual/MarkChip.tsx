import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, type ChipProps } from '../../../components/Chip';
import type { CompactResponse } from '../../../domain/responses/compactResponse';
import { getMark, type Mark } from '../../../domain/responses/marks';
import type { ResponseQuestion } from '../../../domain/responses/responseQuestions';
import { formatScore } from '../labels';

const CHIP_BY_MARK: Record<Mark, Pick<ChipProps, 'tone' | 'icon'>> = {
  correct: { tone: 'success', icon: 'checkmark' },
  partial: { tone: 'warning', icon: 'contrast' },
  incorrect: { tone: 'danger', icon: 'close' },
  skipped: { tone: 'neutral' },
  unmarked: { tone: 'warning', icon: 'create-outline' },
};

interface MarkChipProps {
  question: ResponseQuestion;
  response: CompactResponse;
}

/** Renders nothing for a question that has no marks. */
export function MarkChip({ question, response }: MarkChipProps): ReactElement | null {
  const { t } = useTranslation();
  const mark = getMark(question, response);
  if (mark === null) {
    return null;
  }
  const markLabel = t(`responses.mark.${mark}`);
  const pointValue = question.grading?.pointValue ?? 0;
  const score = response.grades[question.questionId]?.score ?? 0;
  const hasScore = mark !== 'unmarked' && pointValue > 0;
  const label = hasScore ? formatScore(score, pointValue) : markLabel;
  return (
    <View accessible role="img" aria-label={hasScore ? `${markLabel}, ${label}` : label}>
      <Chip {...CHIP_BY_MARK[mark]} label={label} />
    </View>
  );
}

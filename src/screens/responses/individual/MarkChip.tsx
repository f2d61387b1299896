import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, type ChipProps } from '../../../components/Chip';
import type { Answer, Grading } from '../../../domain/forms/types';
import { getMark, type Mark } from '../../../domain/responses/marks';
import { formatScore } from '../labels';

const CHIP_BY_MARK: Record<Mark, Pick<ChipProps, 'tone' | 'icon'>> = {
  correct: { tone: 'success', icon: 'checkmark' },
  partial: { tone: 'warning', icon: 'contrast' },
  incorrect: { tone: 'danger', icon: 'close' },
  skipped: { tone: 'neutral' },
  unmarked: { tone: 'warning', icon: 'create-outline' },
};

interface MarkChipProps {
  grading: Grading | undefined;
  answer: Answer | undefined;
}

/** Renders nothing for a question that has no marks. */
export function MarkChip({ grading, answer }: MarkChipProps): ReactElement | null {
  const { t } = useTranslation();
  const mark = getMark(grading, answer);
  if (mark === null) {
    return null;
  }
  const markLabel = t(`responses.mark.${mark}`);
  const pointValue = grading?.pointValue ?? 0;
  const hasScore = mark !== 'unmarked' && pointValue > 0;
  const label = hasScore ? formatScore(answer?.grade?.score ?? 0, pointValue) : markLabel;
  return (
    <View accessible role="img" aria-label={hasScore ? `${markLabel}, ${label}` : label}>
      <Chip {...CHIP_BY_MARK[mark]} label={label} />
    </View>
  );
}

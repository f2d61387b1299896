import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OptionCount } from '../../../domain/responses/summarizeQuestion';
import { describeOptionCount, getOptionLabel } from '../labels';
import { BarRow } from './BarRow';

const TONE_BY_KIND = { offered: 'primary', other: 'teal', removed: 'neutral' } as const;

export function OptionBar({ optionCount }: { optionCount: OptionCount }): ReactElement {
  const { t } = useTranslation();
  const { kind, percent, count, isCorrect } = optionCount;
  return (
    <BarRow
      label={getOptionLabel(optionCount)}
      percent={percent}
      count={count}
      tone={isCorrect ? 'success' : TONE_BY_KIND[kind]}
      icon={isCorrect ? 'checkmark-circle' : undefined}
      note={kind === 'removed' ? t('responses.question.removedOption') : undefined}
      accessibilityLabel={describeOptionCount(optionCount)}
    />
  );
}

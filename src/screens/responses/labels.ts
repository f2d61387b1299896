import { round } from 'es-toolkit';

import type { Respondent } from '../../domain/responses/respondents';
import type { ResponseQuestion } from '../../domain/responses/responseQuestions';
import type { OptionCount } from '../../domain/responses/summarizeQuestion';
import { normalizeLine } from '../../domain/text';
import { i18n } from '../../i18n';
import { formatNumber } from '../../i18n/format';

const PERCENT_FORMAT = new Intl.NumberFormat(undefined, {
  style: 'percent',
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatPercent(percent: number): string {
  return PERCENT_FORMAT.format(percent / 100);
}

export function formatAverage(average: number): string {
  return formatNumber(round(average, 1));
}

export function formatScore(score: number, maxScore: number): string {
  return i18n.t('responses.scoreOutOf', {
    score: formatNumber(score),
    maxScore: formatNumber(maxScore),
  });
}

/** "12 of 128". */
export function formatOutOf(value: number, maxValue: number): string {
  return i18n.t('responses.valueOutOf', {
    value: formatNumber(value),
    maxValue: formatNumber(maxValue),
  });
}

/** For a grid row, the title of its grid. */
export function getQuestionTitle({ type, title }: ResponseQuestion): string {
  if (type === 'deleted') {
    return i18n.t('responses.deletedQuestion');
  }
  return normalizeLine(title) || i18n.t('common.untitledQuestion');
}

/** For a grid row, the titles of both the grid and the row. */
export function getFullQuestionTitle(question: ResponseQuestion): string {
  const title = getQuestionTitle(question);
  const row = question.rowQuestion?.title;
  return row ? i18n.t('responses.gridRow', { title, row }) : title;
}

export function getOptionLabel({ kind, value }: OptionCount): string {
  return kind === 'other' ? i18n.t('common.other') : value;
}

/** What a screen reader says for an option's bar or column. */
export function describeOptionCount(optionCount: OptionCount): string {
  const label = i18n.t('responses.question.optionLabel', {
    label: getOptionLabel(optionCount),
    percent: formatPercent(optionCount.percent),
    answerCount: i18n.t('responses.answerCount', { count: optionCount.count }),
  });
  return optionCount.isCorrect ? i18n.t('responses.question.correctOption', { label }) : label;
}

export function getRespondentName({ name, index }: Respondent): string {
  return name ?? i18n.t('responses.unnamedResponse', { number: index + 1 });
}

import { format, isValid, parse } from 'date-fns';

import { parseDateTimeAnswer } from '../../domain/forms/itemEdits/dateTimeAnswers';
import type { CompactResponse } from '../../domain/responses/compactResponse';
import type { ResponseQuestion } from '../../domain/responses/responseQuestions';
import {
  type AnswerTally,
  getWrittenValues,
  listOfferedValues,
} from '../../domain/responses/tallyAnswers';
import { i18n } from '../../i18n';
import { formatClockTime } from '../../i18n/format';

// A leap year, so that 29 February parses without a year.
const REFERENCE_DATE = new Date(2000, 0, 1);
const DATE_ANSWER = /^((\d{4}-)?\d\d-\d\d)(?: (\d\d:\d\d))?$/;

/** A value that does not fit the question's current type is returned as it was given. */
export function formatAnswer(question: ResponseQuestion, value: string): string {
  switch (question.type) {
    case 'date':
      return formatDateAnswer(value);
    case 'time':
      return question.timeQuestion?.duration ? value : formatTimeAnswer(value);
    case 'scale':
    case 'rating':
      return formatScaleAnswer(value, listOfferedValues(question));
    default:
      return value.trim();
  }
}

export function formatWrittenAnswer(tally: AnswerTally, response: CompactResponse): string {
  return getWrittenValues(tally, response)
    .map((value) => formatAnswer(tally.question, value))
    .join('\n');
}

/** `new Date(value)` would read it as UTC, which is the previous day west of Greenwich. */
function formatDateAnswer(value: string): string {
  const [, dateText = '', yearText, timeText] = DATE_ANSWER.exec(value) ?? [];
  const parsedDate = parse(dateText, yearText ? 'yyyy-MM-dd' : 'MM-dd', REFERENCE_DATE);
  if (!isValid(parsedDate)) {
    return value;
  }
  const date = format(parsedDate, yearText ? 'd MMMM yyyy' : 'd MMMM');
  return timeText ? i18n.t('common.time.dateAt', { date, time: formatTimeAnswer(timeText) }) : date;
}

function formatTimeAnswer(value: string): string {
  const time = parseDateTimeAnswer(value, 'time');
  return isValid(time) ? formatClockTime(time.getTime()) : value;
}

function formatScaleAnswer(value: string, offeredValues: readonly string[]): string {
  return offeredValues.includes(value)
    ? i18n.t('responses.valueOutOf', { value, maxValue: offeredValues.at(-1) })
    : value;
}

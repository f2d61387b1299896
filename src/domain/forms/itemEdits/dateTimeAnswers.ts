import { format, parse } from 'date-fns';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A day on which no clock changes, so that every time of day exists. */
const REFERENCE_DATE = new Date(2020, 0, 15);

export type DateTimeMode = keyof typeof PATTERN_BY_MODE;

/** Google's text form of a date or time answer, in the device's time zone. */
export function formatDateTimeAnswer(date: Date, mode: DateTimeMode): string {
  return format(date, PATTERN_BY_MODE[mode]);
}

export function parseDateTimeAnswer(answer: string, mode: DateTimeMode): Date {
  return parse(answer, PATTERN_BY_MODE[mode], REFERENCE_DATE);
}

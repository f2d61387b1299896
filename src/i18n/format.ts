import { differenceInCalendarDays, differenceInMinutes, format, isSameYear } from 'date-fns';

import { i18n } from '.';

// The device's locale decides the digit grouping and the 12-hour or 24-hour clock.
const NUMBER_FORMAT = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });
const CLOCK_TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "9:38". Times in this module are epoch milliseconds. */
export function formatClockTime(time: number): string {
  return new Date(time).toLocaleTimeString(undefined, CLOCK_TIME_OPTIONS);
}

/** "15 Jan", with the year unless it is the current one. */
export function formatDate(time: number, now: number): string {
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today, 9:38", "Yesterday, 9:38" or "15 Jan, 9:38". */
export function formatDateTime(time: number, now: number): string {
  const clockTime = formatClockTime(time);
  switch (differenceInCalendarDays(now, time)) {
    case 0:
      return i18n.t('common.time.todayAt', { time: clockTime });
    case 1:
      return i18n.t('common.time.yesterdayAt', { time: clockTime });
    default:
      return i18n.t('common.time.dateAt', { date: formatDate(time, now), time: clockTime });
  }
}

/** "just now", "2 min ago", "1 hour ago", "yesterday", "3 days ago", then the date. */
export function formatRelativeTime(time: number, now: number): string {
  const minuteCount = differenceInMinutes(now, time);
  const dayCount = differenceInCalendarDays(now, time);
  if (minuteCount < 1) {
    return i18n.t('common.time.justNow');
  }
  if (minuteCount < 60) {
    return i18n.t('common.time.minutesAgo', { count: minuteCount });
  }
  if (dayCount === 0) {
    return i18n.t('common.time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  }
  if (dayCount === 1) {
    return i18n.t('common.time.yesterday');
  }
  return dayCount < 7 ? i18n.t('common.time.daysAgo', { count: dayCount }) : formatDate(time, now);
}

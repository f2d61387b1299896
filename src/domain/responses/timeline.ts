import {
  type Duration,
  roundToNearestMinutes,
  startOfDay,
  startOfHour,
  startOfISOWeek,
  startOfMinute,
  startOfMonth,
  startOfYear,
  sub,
} from 'date-fns';

import type { ResponseMetadata } from './compactResponse';

export type TimelineUnit = 'minute' | 'tenMinutes' | 'hour' | 'day' | 'week' | 'month' | 'year';

export interface TimelineBin {
  /** Epoch milliseconds. */
  startTime: number;
  count: number;
}

export interface Timeline {
  unit: TimelineUnit;
  /** Consecutive periods in local time, oldest first. The last holds the newest response. */
  bins: TimelineBin[];
}

interface Resolution {
  unit: TimelineUnit;
  duration: Duration;
  getStart(time: number): Date;
}

// Earlier empty bins keep the first responses from filling the chart with one column.
const MIN_BIN_COUNT = 7;
const MIN_MINUTE_BIN_COUNT = 20;
const MAX_BIN_COUNT = 36;

const YEAR_RESOLUTION: Resolution = { unit: 'year', duration: { years: 1 }, getStart: startOfYear };
const RESOLUTIONS: readonly Resolution[] = [
  { unit: 'minute', duration: { minutes: 1 }, getStart: startOfMinute },
  {
    unit: 'tenMinutes',
    duration: { minutes: 10 },
    getStart: (time) => roundToNearestMinutes(time, { nearestTo: 10, roundingMethod: 'floor' }),
  },
  { unit: 'hour', duration: { hours: 1 }, getStart: startOfHour },
  { unit: 'day', duration: { days: 1 }, getStart: startOfDay },
  { unit: 'week', duration: { weeks: 1 }, getStart: startOfISOWeek },
  { unit: 'month', duration: { months: 1 }, getStart: startOfMonth },
];

/** Counts first submissions, in the finest unit that fits. `responses` must not be empty. */
export function buildTimeline(responses: readonly ResponseMetadata[]): Timeline {
  const times = responses.map((response) => Date.parse(response.createTime));
  const firstTime = times.reduce((left, right) => Math.min(left, right));
  const lastTime = times.reduce((left, right) => Math.max(left, right));
  const resolution =
    RESOLUTIONS.find(
      (candidate) => createBins(candidate, firstTime, lastTime).length <= MAX_BIN_COUNT,
    ) ?? YEAR_RESOLUTION;

  const newestFirstBins = createBins(resolution, firstTime, lastTime);
  for (const time of times) {
    const bin = newestFirstBins.find(({ startTime }) => startTime <= time);
    if (bin) {
      bin.count += 1;
    }
  }
  return { unit: resolution.unit, bins: newestFirstBins.reverse() };
}

/** Newest first. Stops at one bin more than `MAX_BIN_COUNT`. */
function createBins(resolution: Resolution, firstTime: number, lastTime: number): TimelineBin[] {
  const minBinCount = resolution.unit === 'minute' ? MIN_MINUTE_BIN_COUNT : MIN_BIN_COUNT;
  let startTime = resolution.getStart(lastTime).getTime();
  const bins = [{ startTime, count: 0 }];
  while (bins.length < minBinCount || (startTime > firstTime && bins.length <= MAX_BIN_COUNT)) {
    startTime = sub(startTime, resolution.duration).getTime();
    bins.push({ startTime, count: 0 });
  }
  return bins;
}

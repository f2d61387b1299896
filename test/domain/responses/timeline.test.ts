import { sumBy } from 'es-toolkit';

import { buildTimeline } from '../../../src/domain/responses/timeline';
import { buildResponse } from '../../support/responseBuilders';

function buildTimelineOf(...localTimes: string[]) {
  return buildTimeline(
    localTimes.map((time, index) =>
      buildResponse(index, {}, { lastSubmittedTime: new Date(time).toISOString() }),
    ),
  );
}

it.each([
  ['2027-01-08T09:41', 'minute'],
  ['2027-01-08T07:00', 'tenMinutes'],
  ['2027-01-07T12:00', 'hour'],
  ['2026-12-20T12:00', 'day'],
  ['2026-09-01T12:00', 'week'],
  ['2025-01-01T00:00', 'month'],
  ['2012-06-01T12:00', 'year'],
])('counts every response since %s per %s', (firstTime, expectedUnit) => {
  const { unit, bins } = buildTimelineOf(firstTime, '2027-01-08T09:41');

  expect(unit).toBe(expectedUnit);
  expect(sumBy(bins, ({ count }) => count)).toBe(2);
});

it('divides days at local midnight, and keeps the days with no response', () => {
  const { bins } = buildTimelineOf(
    '2027-01-05T23:59',
    '2027-01-06T00:00',
    '2027-01-06T23:59',
    '2027-01-08T09:00',
  );

  expect(bins.slice(-4).map(({ count }) => count)).toEqual([1, 2, 0, 1]);
});

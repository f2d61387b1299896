import { abbreviateCount } from '../../../src/domain/alerts/abbreviateCount';
import { isCountStale, mergeCount } from '../../../src/domain/alerts/formCount';

const COUNT = { total: 5, checkedAt: 2_000, lastSubmittedAt: 1_500, recentArrivals: [2, 3] };

it('ignores an update that was checked before the stored count', () => {
  expect(mergeCount(COUNT, { total: 4, checkedAt: 1_999 })).toBe(COUNT);
});

it('keeps the fields that an update omits', () => {
  const update = { total: 4, checkedAt: 3_000 };

  expect(mergeCount(COUNT, update)).toEqual({ ...COUNT, ...update });
});

it('turns a count stale after two minutes', () => {
  expect(isCountStale(0, 119_999)).toBe(false);
  expect(isCountStale(0, 120_000)).toBe(true);
});

it.each([
  [0, '0'],
  [9_999, '9999'],
  [10_000, '10k'],
  [999_999, '999k'],
  [1_000_000, '1M'],
])('abbreviates %d as %s', (count, expectedText) => {
  expect(abbreviateCount(count)).toBe(expectedText);
});

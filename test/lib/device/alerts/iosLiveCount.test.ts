import { createLiveCount } from '../../../../src/lib/device/alerts/liveCount.ios';
import { buildLiveCountContent } from '../../../../src/services/alerts/alertContent';

const mockFactory = { start: jest.fn(), getInstances: jest.fn() };
jest.mock('expo-widgets', () => ({ createLiveActivity: () => mockFactory }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const content = buildLiveCountContent(
  { localId: 'local-1', title: 'Unit 3' },
  { total: 5, checkedAt: 0 },
  0,
);
const STALE_DATE = new Date(120_000);

function buildActivity(activityId: string) {
  return { getId: () => activityId, update: jest.fn(), end: jest.fn() };
}

function failStart(code: string) {
  mockFactory.start.mockImplementation(() => {
    throw Object.assign(new Error('start failed'), { code });
  });
}

it('starts an activity with a deep link and a stale date', async () => {
  mockFactory.start.mockReturnValue(buildActivity('activity-1'));

  expect(await createLiveCount().start(content)).toBe('activity-1');
  expect(mockFactory.start).toHaveBeenCalledWith(
    expect.objectContaining({ content }),
    'formfold://forms/local-1/responses',
    STALE_DATE,
  );
});

it('resolves with null when Live Activities are off', async () => {
  failStart('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED');

  expect(await createLiveCount().start(content)).toBeNull();
});

it('rejects when the system refuses for another reason', async () => {
  failStart('ERR_START_LIVE_ACTIVITY');

  await expect(createLiveCount().start(content)).rejects.toThrow('start failed');
});

it('updates an activity of an earlier launch by its id', async () => {
  const activities = [buildActivity('activity-1'), buildActivity('activity-2')];
  mockFactory.getInstances.mockReturnValue(activities);

  await createLiveCount().update('activity-2', content);

  expect(activities[0].update).not.toHaveBeenCalled();
  expect(activities[1].update).toHaveBeenCalledWith(
    expect.objectContaining({ content }),
    STALE_DATE,
  );
});

it('removes an ended activity from the lock screen at once', async () => {
  const activity = buildActivity('activity-1');
  mockFactory.getInstances.mockReturnValue([activity]);

  await createLiveCount().end('activity-1');

  expect(activity.end).toHaveBeenCalledWith('immediate');
});

import BackgroundService from 'react-native-background-actions';

import { LiveCountNotification } from '../../../../modules/live-count-notification';
import { createLiveCount } from '../../../../src/lib/device/alerts/liveCount.android';
import { buildLiveCountContent } from '../../../../src/services/alerts/alertContent';

jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({ isServiceRunning: jest.fn(), showNotification: jest.fn() }),
}));

const service = jest.mocked(BackgroundService);
const { isServiceRunning, showNotification } = jest.mocked(LiveCountNotification);

function buildContent(title: string, total: number, checkedAt = Date.now()) {
  return buildLiveCountContent({ localId: title, title }, { total, checkedAt }, 3);
}

async function startLiveCount() {
  const liveCount = createLiveCount();
  await liveCount.start(buildContent('Quiz', 128));
  return liveCount;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  service.start.mockImplementation(async (runTask) => void runTask());
  isServiceRunning.mockResolvedValue(true);
});

it('starts a dataSync service and shows the count in its notification and chip', async () => {
  await startLiveCount();

  expect(service.start.mock.lastCall?.[1].foregroundServiceType).toEqual(['dataSync']);
  expect(showNotification.mock.lastCall?.[0]).toMatchObject({
    title: 'Quiz',
    text: expect.stringMatching(/^128 responses, as of .+ · \+3 new$/),
    chipText: '128',
  });
});

it('marks a stale count in the notification and the chip', async () => {
  const liveCount = await startLiveCount();

  await liveCount.update('Quiz', buildContent('Quiz', 128, 0));

  expect(showNotification.mock.lastCall?.[0]).toMatchObject({
    text: expect.stringMatching(/Open to refresh$/),
    chipText: '128?',
  });
});

it('shares one service and notification between two counts', async () => {
  const liveCount = await startLiveCount();

  await liveCount.start(buildContent('RSVP', 46));

  expect(service.start).toHaveBeenCalledTimes(1);
  expect(showNotification.mock.lastCall?.[0]).toMatchObject({
    title: 'RSVP',
    text: expect.stringMatching(/^46 responses.*\nQuiz: 128 responses/),
  });
});

it('stops the service with the last count', async () => {
  const liveCount = await startLiveCount();
  await liveCount.start(buildContent('RSVP', 46));

  await liveCount.end('RSVP');
  expect(service.stop).not.toHaveBeenCalled();
  await liveCount.end('Quiz');
  expect(service.stop).toHaveBeenCalledTimes(1);
});

it('ends a count after one hour', async () => {
  const liveCount = await startLiveCount();

  jest.advanceTimersByTime(59 * 60_000);
  expect(await liveCount.listRunningIds()).toEqual(['Quiz']);
  jest.advanceTimersByTime(60_000);
  expect(await liveCount.listRunningIds()).toEqual([]);
  expect(service.stop).toHaveBeenCalledTimes(1);
});

it('ends the count and the headless task once the system has stopped the service', async () => {
  const liveCount = await startLiveCount();

  isServiceRunning.mockResolvedValue(false);

  expect(await liveCount.listRunningIds()).toEqual([]);
  expect(service.stop).toHaveBeenCalledTimes(1);
});

it('posts no notification for a count that has ended', async () => {
  const liveCount = await startLiveCount();
  await liveCount.end('Quiz');
  showNotification.mockClear();

  await liveCount.update('Quiz', buildContent('Quiz', 129));

  expect(showNotification).not.toHaveBeenCalled();
});

it('rejects when the service never runs its task', async () => {
  service.start.mockResolvedValue();

  const assertion = expect(startLiveCount()).rejects.toMatchObject({
    message: expect.stringContaining('timed out'),
  });
  await jest.advanceTimersByTimeAsync(10_000);

  await assertion;
});

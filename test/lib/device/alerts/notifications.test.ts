import { createNotifications } from '../../../../src/lib/device/alerts/notifications';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');

function buildNotification(date: number, data: object = { localId: 'local-1' }) {
  return { date, request: { identifier: `notification-${date}`, content: { data } } };
}

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads %o as %s', async (response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(expectedPermission);
});

it('keeps the 20 newest alerts and the live count’s notification', async () => {
  const alerts = Array.from({ length: 21 }, (_, index) => buildNotification(index + 1));
  library.getPresentedNotificationsAsync.mockResolvedValue([buildNotification(0, {}), ...alerts]);

  await createNotifications().showAlert({
    localId: 'local-1',
    title: 'Unit 3',
    body: '1 new response',
  });

  expect(library.dismissNotificationAsync.mock.calls).toEqual([['notification-1']]);
});

it('reports the tap that launched the app, and clears it', () => {
  library.getLastNotificationResponse.mockReturnValue({ notification: buildNotification(1) });
  const listener = jest.fn();

  createNotifications().addTapListener(listener);

  expect(listener.mock.calls).toEqual([['local-1']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
  library.getLastNotificationResponse.mockReturnValue(null);
  const listener = jest.fn();
  createNotifications().addTapListener(listener);
  const [handleResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse({ notification: buildNotification(1) });

  expect(listener.mock.calls).toEqual([['local-1']]);
});

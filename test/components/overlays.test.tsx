import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../src/components/Button';
import { useOverlays } from '../../src/context/OverlayContext';
import { StorageError } from '../../src/db/database';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { getActionTimeoutMs } from '../../src/lib/device/actionTimeout';
import type { DeviceServices } from '../../src/lib/device/deviceServices';
import { renderWithProviders } from '../support/renderWithProviders';

const device = { getActionTimeoutMs } as DeviceServices;

function ActionButton({ action }) {
  const overlays = useOverlays();
  const [runAction] = useAsyncAction(async () => action(overlays));
  return <Button label="Run" onPress={runAction} />;
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function runAction(action) {
  renderWithProviders(<ActionButton action={action} />, { services: { device } });
  await pressButton('Run');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(AccessibilityInfo.getRecommendedTimeoutMillis)
    .mockImplementation(async (timeoutMs) => timeoutMs);
});

it('dismisses a snackbar after its timeout', async () => {
  const onDismiss = jest.fn();
  await runAction((overlays) => overlays.showSnackbar({ message: 'Moved', onDismiss }));

  act(() => jest.advanceTimersByTime(5_000));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('gives a screen reader more time to reach the action of a snackbar', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await runAction((overlays) =>
    overlays.showSnackbar({ message: 'Moved', action: { label: 'Undo', onPress: jest.fn() } }),
  );

  act(() => jest.advanceTimersByTime(29_000));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('dismisses a snackbar that another one replaces', async () => {
  const onDismiss = jest.fn();

  await runAction((overlays) => {
    overlays.showSnackbar({ message: 'Moved', onDismiss });
    overlays.showSnackbar({ message: 'Deleted' });
  });

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('runs the action of a snackbar instead of its dismissal', async () => {
  const [onPress, onDismiss] = [jest.fn(), jest.fn()];
  await runAction((overlays) =>
    overlays.showSnackbar({ message: 'Moved', action: { label: 'Undo', onPress }, onDismiss }),
  );

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(onDismiss).not.toHaveBeenCalled();
});

it('resolves a cancelled confirmation with false', async () => {
  const handleAnswer = jest.fn();
  const request = { title: 'Remove?', message: 'It cannot be undone.', confirmLabel: 'Remove' };
  await runAction((overlays) => overlays.requestConfirmation(request).then(handleAnswer));

  await pressButton('Cancel');

  expect(handleAnswer).toHaveBeenCalledWith(false);
});

it('describes a failed action without its technical message', async () => {
  await runAction(() => Promise.reject(new StorageError('SQLITE_FULL')));

  expect(screen.getByTestId('snackbar')).toHaveTextContent(
    /^This could not be saved on your phone/,
  );
});

it('ignores a second press while an action runs', async () => {
  const action = jest.fn(() => new Promise(() => undefined));
  await runAction(action);

  await pressButton('Run');

  expect(action).toHaveBeenCalledTimes(1);
});

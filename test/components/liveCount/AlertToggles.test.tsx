import { act, fireEvent, screen } from '@testing-library/react-native';

import { AlertSettingsSection } from '../../../src/components/liveCount/AlertSettingsSection';
import { AlertToggles } from '../../../src/components/liveCount/AlertToggles';
import { LiveChip } from '../../../src/components/liveCount/LiveChip';
import { setUpAlerts } from '../../support/alerts/alertsHarness';
import { renderWithProviders } from '../../support/renderWithProviders';

// The preview behaves as Android does, so these tests use a device that behaves as iOS does.
async function setUpRendering() {
  const { harness, ...fixtures } = await setUpAlerts({ keepsAppRunning: false });
  const { alerts, forms, connectionStore, dependencies } = harness;
  const session = { requestAccess: jest.fn(async () => true) };
  const services = { connectionStore, session, device: { alerts: dependencies.device } };
  const options = {
    services,
    accountServices: { alerts, forms },
  };
  return { ...fixtures, harness, session, options };
}

async function pressControl(role: 'switch' | 'button', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

it('offers no live count where it would not make alerts prompter', async () => {
  const { form, options } = await setUpRendering();
  renderWithProviders(<AlertToggles localId={form.localId} />, options);

  await pressControl('switch', 'Response alerts');

  expect(screen.getByRole('switch', { name: 'Response alerts' })).toBeChecked();
  expect(screen.queryByTestId('snackbar')).toBeNull();
});

it('sends only the live count to the system settings when Live Activities are off', async () => {
  const { harness, form, system, options } = await setUpRendering();
  system.allowsLiveCounts = false;
  renderWithProviders(<AlertToggles localId={form.localId} />, options);

  await pressControl('switch', 'Live count');
  await pressControl('switch', 'Live count');

  expect(screen.getAllByText('Turn on in system settings')).toHaveLength(1);
  expect(harness.dependencies.device.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('asks for access to the one form, and then turns the toggle on', async () => {
  const { form, server, session, options } = await setUpRendering();
  server.formErrorCodes.set(form.formId, 'missing_scope');
  renderWithProviders(<AlertToggles localId={form.localId} />, options);
  await pressControl('switch', 'Response alerts');
  server.formErrorCodes.clear();

  await pressControl('button', 'Grant access');
  await pressControl('button', 'Choose form');

  expect(session.requestAccess).toHaveBeenCalledWith({ access: 'pickFile', formId: form.formId });
  expect(
    await screen.findByRole(
      'switch',
      { name: 'Response alerts', checked: true },
      { timeout: 15_000 },
    ),
  ).toBeOnTheScreen();
});

it('disables both toggles until the form exists at Google', async () => {
  const { harness, form, options } = await setUpRendering();
  harness.forms.listStore.setState(({ summaries: [summary] }) => ({
    summaries: [{ ...summary, formId: null }],
  }));

  renderWithProviders(<AlertToggles localId={form.localId} />, options);

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(2);
  expect(screen.getAllByText('Available once this form has synced')).toHaveLength(2);
});

it('labels a recent count as paused once the server has stopped checking it', async () => {
  const { harness, form, server, options } = await setUpRendering();
  await form.turnOnToggle('liveCount');
  server.formErrorCodes.set(form.formId, 'not_found');
  await harness.waitForPoll();

  renderWithProviders(<LiveChip localId={form.localId} />, options);

  expect(screen.getByText('Paused')).toBeVisible();
});

describe('in Settings', () => {
  it('states the background delay of iOS', async () => {
    const { options } = await setUpRendering();

    renderWithProviders(<AlertSettingsSection />, options);

    expect(screen.getByText(/iOS lets Formfold check every 15 minutes at best/)).toBeVisible();
  });

  it('mounts five cards for 1,000 forms', async () => {
    const { harness, options } = await setUpRendering();
    harness.forms.listStore.setState(({ summaries: [summary] }) => ({
      summaries: Array.from({ length: 1_000 }, (_, index) => ({
        ...summary,
        localId: `local-${index}`,
      })),
    }));

    renderWithProviders(<AlertSettingsSection />, options);

    expect(screen.getAllByTestId('settings-alert-card')).toHaveLength(5);
    expect(screen.getByText(/^995 more forms/)).toBeVisible();
  });
});

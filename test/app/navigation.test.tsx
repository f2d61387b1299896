import { act, screen, waitFor } from '@testing-library/react-native';

import { openUrl, pressLabel, pressText, setUpApp } from './support/launchApp';

const launchApp = setUpApp();

it('goes back to the Form List from a launch link', async () => {
  await launchApp({ quizPath: 'responses' });
  await screen.findByText('Summary');

  await pressLabel('Back');

  expect(await screen.findByLabelText('Search forms')).toBeOnTheScreen();
});

it('does not open the launch link again after the next sign-in', async () => {
  const { session } = await launchApp({ quizPath: 'responses' });
  await screen.findByText('Summary');
  await act(() => session.signOut());

  await pressText('Sign in with Google');

  expect(await screen.findByLabelText('Search forms')).toBeOnTheScreen();
});

it('opens Responses for the alert that launched the app', async () => {
  const { device, getSummary } = await launchApp();
  jest.spyOn(device.alerts.notifications, 'addTapListener').mockImplementationOnce((listener) => {
    listener(getSummary('Workshop feedback').localId);
    return () => {};
  });

  expect(await screen.findByText('Export CSV')).toBeOnTheScreen();
});

it('stays on its screen when the sign-in redirect arrives as a link', async () => {
  await launchApp({ quizPath: 'build' });
  await screen.findByTestId('builder-list');

  await openUrl('formfold://sign-in?code=code&state=state');

  expect(screen.getByTestId('builder-list')).toBeOnTheScreen();
});

it('closes an open sheet when a link opens another form, and keeps the first form', async () => {
  const { getSummary } = await launchApp({ quizPath: 'build' });
  await pressText('Your full name');

  await openUrl(`formfold://forms/${getSummary('Workshop feedback').localId}/responses`);

  await waitFor(() =>
    expect(screen.queryAllByTestId('native-modal', { includeHiddenElements: true }).length).toBe(0),
  );
  await screen.findByText('Summary');
  await pressLabel('Back');
  expect(await screen.findByText('Which organelle makes ATP?')).toBeOnTheScreen();
});

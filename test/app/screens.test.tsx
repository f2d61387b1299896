import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressLabel, pressText, QUIZ_TITLE, setUpApp } from './support/launchApp';

const launchApp = setUpApp();

it('signs out from Settings and signs in again', async () => {
  await launchApp();
  await pressLabel('Settings');
  await pressText('Sign out');
  fireEvent.press(screen.getAllByText('Sign out').at(-1)!);

  await pressText('Sign in with Google');

  expect(await screen.findByText(QUIZ_TITLE)).toBeOnTheScreen();
});

it('shows the Privacy screen', async () => {
  await launchApp();
  await pressLabel('Settings');

  await pressText('Privacy');

  expect(await screen.findByText('On this phone')).toBeOnTheScreen();
});

it('creates a form from a template and syncs it', async () => {
  await launchApp();
  await pressText('New Form');
  await pressText('Feedback');
  fireEvent.changeText(screen.getByLabelText('Form title'), 'Open day');

  await pressText('Create form');

  expect(await screen.findByLabelText(/^Sync status.*Synced/)).toBeOnTheScreen();
});

it('opens an older form from Browse Drive', async () => {
  const { session } = await launchApp();
  await pressLabel('Browse Drive');
  await act(() => session.requestAccess({ access: 'browse' }));

  await pressText('Microscope lab report');

  expect(await screen.findByText('Hand this in by Friday.')).toBeOnTheScreen();
});

it.each([
  { layout: 'sheet', width: 390, height: 844 },
  { layout: 'side pane', width: 1180, height: 820 },
])('sends an edit from the Inspector’s $layout to Google', async ({ width, height }) => {
  const { google, getSummary } = await launchApp({ width, height, quizPath: 'build' });
  await pressText('Which organelle makes ATP?');

  fireEvent.changeText(screen.getByDisplayValue('Which organelle makes ATP?'), 'Énergie? 🔋');

  await waitFor(async () => {
    const { items } = await google.getForm(getSummary(QUIZ_TITLE).formId!);
    expect(items?.[1].title).toBe('Énergie? 🔋');
  });
});

it('ends the offer of Undo and sends the edit when the app goes to the background', async () => {
  const { connectionStore, google, getSummary } = await launchApp({ quizPath: 'build' });
  await pressLabel('Move “Your full name”');
  await pressText('Move down');
  await screen.findByText('Undo');

  await act(async () => connectionStore.setState({ isForeground: false }));

  expect(screen.queryByText('Undo')).toBeNull();
  await waitFor(async () => {
    const { items } = await google.getForm(getSummary(QUIZ_TITLE).formId!);
    expect(items?.[1].title).toBe('Your full name');
  });
});

it('opens Preview once the menu has closed', async () => {
  await launchApp({ quizPath: 'build' });
  await pressLabel('Form menu');

  await pressText('Preview');

  expect(await screen.findByText('Answers are not saved')).toBeOnTheScreen();
});

it('shows the Summary and one response', async () => {
  await launchApp({ quizPath: 'responses' });
  await screen.findByText('Most missed');

  await pressText('Individual');

  expect(await screen.findByTestId('responses-current-page')).toHaveTextContent(/Student/);
});

it('lists all answers to a question', async () => {
  await launchApp({ quizPath: 'responses' });

  await pressLabel('See all: Your full name');

  expect(await screen.findByLabelText('Search answers')).toBeOnTheScreen();
});

it('presents the QR code and the count from the Share tab', async () => {
  await launchApp({ quizPath: 'share' });

  await pressLabel(/^Present/);

  await waitFor(() => expect(screen.getByTestId('present-count')).toHaveTextContent(/\dresponses/));
});

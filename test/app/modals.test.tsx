import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { updateInfo } from '../../src/domain/ops/edits';
import { i18n } from '../../src/i18n';
import { pressLabel, pressText, QUIZ_TITLE, setUpApp } from './support/launchApp';

const launchApp = setUpApp();

it('opens the Conflict sheet only after the system’s share sheet has closed', async () => {
  const { device, forms, google, getSummary } = await launchApp({ quizPath: 'responses' });
  const { localId, formId } = getSummary(QUIZ_TITLE);
  let closeShareSheet = () => {};
  const shareCsv = jest
    .spyOn(device.fileSharing, 'shareCsv')
    .mockReturnValue(new Promise((resolve) => (closeShareSheet = resolve)));
  await screen.findByText('Most missed');
  await pressText('Export CSV');
  await waitFor(() => expect(shareCsv).toHaveBeenCalled());

  await act(async () => {
    const updateFormInfo = { info: { title: 'Remote title' }, updateMask: 'title' };
    await google.editForm(formId!, [{ updateFormInfo }]);
    await forms.editForm(localId, updateInfo({ title: 'Local title' }));
  });

  await screen.findByText(i18n.t('sync.conflict.waiting'));
  expect(screen.queryByTestId('native-modal')).toBeNull();
  closeShareSheet();
  expect(await screen.findByTestId('conflict-remote')).toHaveTextContent(/Remote title/);
});

it('focuses the title of a new question once its sheet has opened', async () => {
  await launchApp({ quizPath: 'build' });
  await pressLabel('Add to form');

  await pressText('Paragraph');

  const titleInput = await screen.findByPlaceholderText(i18n.t('inspector.title.question'));
  expect(titleInput).toHaveProp('autoFocus', false);
  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
});

it('stacks a native modal on a sheet for a confirmation only on Android', async () => {
  await launchApp({ quizPath: 'build' });
  await pressText('Your full name');

  await pressText('Delete');

  await screen.findByText('Delete this question?');
  expect(screen.getAllByTestId('native-modal').length).toBe(Platform.OS === 'android' ? 2 : 1);
});

it('shows the Inspector as a sheet on a phone in landscape', async () => {
  await launchApp({ width: 844, height: 390, quizPath: 'build' });

  await pressText('Your full name');

  expect(screen.getByTestId('native-modal')).toBeOnTheScreen();
});

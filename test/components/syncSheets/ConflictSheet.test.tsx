import { act, fireEvent, screen } from '@testing-library/react-native';

import { ConflictSheet } from '../../../src/components/syncSheets/ConflictSheet';
import { setUpHarness } from '../../services/sync/setUpHarness';
import { buildChoiceItem } from '../../support/formBuilders';
import { ID_B, setOptions, setTitle } from '../../support/formEdits';
import type { FormsHarness, SyncedForm } from '../../support/formsHarness';
import { renderWithProviders } from '../../support/renderWithProviders';

let harness: FormsHarness;
let form: SyncedForm;

beforeEach(async () => {
  harness = await setUpHarness();
  form = await harness.addSyncedForm({ items: [buildChoiceItem()] });
  await form.editLocally(setOptions(ID_B, ['A', 'B', 'C']));
  form.editRemotely(setOptions(ID_B, ['A', 'B', 'D']));
  await form.syncNow();
  const control = { isOpen: true, open: jest.fn(), close: jest.fn(), handleHidden: jest.fn() };
  renderWithProviders(<ConflictSheet control={control} />, {
    accountServices: { forms: harness.forms },
    localId: form.localId,
  });
  await screen.findByText('You both changed');
});

afterEach(() => harness.forms.stop());

it('shows the result of a merge before the user chooses', () => {
  expect(screen.getByText('Reapplying combines both into: A, B, C, D')).toBeOnTheScreen();
});

it('asks again if a refresh changed the sheet before Reapply was pressed', async () => {
  form.editRemotely(setTitle(ID_B, 'Renamed'));
  await act(() => harness.forms.refreshForm(form.localId));

  await act(async () => fireEvent.press(screen.getByText('Reload and reapply my edits')));

  expect(await screen.findByText(/The form changed again/)).toBeOnTheScreen();
  expect(form.getState().syncState).toBe('conflict');
});

import { buildChoiceItem, buildTextItem } from '../../test/support/formBuilders';
import { answerConfirmation, getButton, getSyncBadge, waitUntilSynced } from '../support/app';
import { addItem, closeSheet, test } from '../support/builder';
import { expect } from '../support/fixtures';
import {
  buildRenameRequest,
  getConflictSheet,
  openSyncSheet,
  renameQuestion,
  setOffline,
  toggleRequired,
} from '../support/sync';
import { captureScreen } from './captureScreen';

const ITEMS = [
  buildTextItem({ itemId: '00000001', title: 'Your full name' }),
  buildChoiceItem({
    itemId: '00000002',
    title: 'Which organelle?',
    options: ['Nucleus', 'Mitochondrion'],
  }),
  buildTextItem({ itemId: '00000003', title: 'Rate this unit' }),
];
const FORM = { info: { title: 'Unit 3: Cells' }, items: ITEMS };

test('the Conflict sheet', async ({ page, context, google, openBuilder }) => {
  const { formId } = await openBuilder(FORM);
  await setOffline(page);
  await toggleRequired(page, 'Your full name');
  await renameQuestion(page, 'Which organelle?', 'Which organelle makes ATP?');
  await toggleRequired(page, 'Rate this unit');
  const addedItem = buildTextItem({ itemId: '00000004', title: 'Name two cell types' });
  await google.editForm(formId, [
    buildRenameRequest(ITEMS, 1, 'Which organelle makes energy?'),
    { deleteItem: { location: { index: 2 } } },
    { createItem: { item: addedItem, location: { index: 2 } } },
  ]);
  await context.setOffline(false);
  await expect(getConflictSheet(page)).toBeVisible();
  await captureScreen(page, 'conflict');

  await getButton(page, 'Discard my edits').tap();
  await captureScreen(page, 'conflict-discard');
  await answerConfirmation(page, 'Cancel');

  await google.editForm(formId, [buildRenameRequest(ITEMS, 0, 'First and last name')]);
  await getButton(page, 'Reload and reapply my edits').tap();
  await expect(page.getByText('The form changed again')).toBeVisible();
  await captureScreen(page, 'conflict-changed-again');

  await getButton(page, 'Reload and reapply my edits').tap();
  await waitUntilSynced(page);
  await captureScreen(page, 'conflict-reapplied');
});

test('the Sync sheet', async ({ page, context, google, email, openBuilder }) => {
  const { formId } = await openBuilder(FORM);
  await openSyncSheet(page);
  await captureScreen(page, 'sync-synced');
  await closeSheet(page);

  await setOffline(page);
  await renameQuestion(page, 'Which organelle?', 'Which organelle makes ATP?');
  await toggleRequired(page, 'Your full name');
  await addItem(page, 'Paragraph', 'What was hardest?');
  await closeSheet(page);
  await openSyncSheet(page);
  await captureScreen(page, 'sync-offline');

  const method = 'forms.batchUpdate';
  await google.addFault(email, { method, effect: 400, message: 'Invalid requests[0]: refused' });
  await google.addFault(email, { method, effect: 503, count: 100 });
  await context.setOffline(false);
  await expect(page.getByText(/Trying again in [3-8] seconds/)).toBeVisible();
  await captureScreen(page, 'sync-failed-edit');

  await google.deleteForm(formId);
  await getButton(page, 'Sync now').tap();
  await expect(getButton(page, 'Save as a new form')).toBeVisible();
  await captureScreen(page, 'sync-form-deleted');

  await closeSheet(page);
  await expect(getSyncBadge(page)).toContainText('Error');
  await captureScreen(page, 'builder-form-deleted');
});

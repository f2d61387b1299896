import type { ControlClient } from '../server/dev/fakeGoogle/controlClient';
import { answerConfirmation, getButton, getSnackbar } from './support/app';
import { expect, test } from './support/fixtures';
import {
  addForm,
  getCollaboratorRow,
  getEmailField,
  inviteEditors,
  openShareTab,
} from './support/share';

async function listWriterEmails(google: ControlClient, formId: string) {
  const permissions = await google.listPermissions(formId);
  return permissions
    .filter(({ role }) => role === 'writer')
    .map(({ emailAddress }) => emailAddress);
}

test('a pasted list becomes one invitation per address', async ({ page, google, email }) => {
  const { formId } = await addForm(google, email);
  await openShareTab(page);

  await inviteEditors(page, ' A@Example.com; b@example.com, ');

  await expect(getSnackbar(page)).toContainText('2 editors invited');
  await expect(getCollaboratorRow(page, 'a@example.com')).toContainText('Invited');
  await expect(getCollaboratorRow(page, 'b@example.com')).toContainText('Invited');
  await expect(getEmailField(page)).toHaveValue('');
  expect(await listWriterEmails(google, formId)).toEqual(['a@example.com', 'b@example.com']);
});

test('a malformed address is named, the text is kept and nobody is invited', async ({
  page,
  google,
  email,
}) => {
  const { formId } = await addForm(google, email);
  await openShareTab(page);

  await inviteEditors(page, 'a@example.com, b@example');

  await expect(page.getByText('“b@example” is not an e-mail address.')).toBeVisible();
  await expect(getEmailField(page)).toHaveValue('a@example.com, b@example');
  expect(await listWriterEmails(google, formId)).toEqual([]);
});

test('a failed invitation survives a relaunch and can be retried', async ({
  page,
  google,
  email,
}) => {
  const { formId } = await addForm(google, email);
  await google.addFault(email, { method: 'drive.permissions.create', effect: 503 });
  await openShareTab(page);
  await inviteEditors(page, 'a@example.com b@example.com');
  await expect(getSnackbar(page)).toContainText('1 invitation failed');
  await openShareTab(page);
  await expect(getCollaboratorRow(page, 'a@example.com')).toContainText('Failed');

  await getButton(page, 'Retry a@example.com').tap();

  await expect(getCollaboratorRow(page, 'a@example.com')).toContainText('Invited');
  expect(await listWriterEmails(google, formId)).toEqual(['b@example.com', 'a@example.com']);
});

test('a failed invitation can be dismissed', async ({ page, google, email }) => {
  await addForm(google, email);
  await google.addFault(email, { method: 'drive.permissions.create', effect: 400 });
  await openShareTab(page);
  await inviteEditors(page, 'a@example.com');
  await expect(getCollaboratorRow(page, 'a@example.com')).toContainText('Check its spelling');

  await getButton(page, 'Dismiss a@example.com').tap();

  await expect(getCollaboratorRow(page, 'a@example.com')).toBeHidden();
});

test('lists Drive’s editors, and removes one only after a confirmation', async ({
  page,
  google,
  email,
}) => {
  const { formId } = await addForm(google, email);
  await google.shareForm(formId, 'a@example.com', 'writer');
  await openShareTab(page);
  await expect(getCollaboratorRow(page, email)).toContainText('Owner');
  await expect(getButton(page, `Remove ${email}`)).toBeHidden();

  await getButton(page, 'Remove a@example.com').tap();
  await answerConfirmation(page, 'Cancel');
  expect(await listWriterEmails(google, formId)).toEqual(['a@example.com']);

  await getButton(page, 'Remove a@example.com').tap();
  await answerConfirmation(page, 'Remove');
  await expect(getSnackbar(page)).toContainText('Editor removed');
  await expect(getCollaboratorRow(page, 'a@example.com')).toBeHidden();
  expect(await listWriterEmails(google, formId)).toEqual([]);
});

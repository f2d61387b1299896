import {
  replaceAnswerDefault,
  selectAnswerDefaults,
} from '../../../src/db/answerDefaultsRepository';
import { listInvitations } from '../../../src/db/collaboratorsRepository';
import { ApiError } from '../../../src/lib/api/ApiError';
import { sendInvitations } from '../../../src/services/sharing/sendInvitations';
import { createFormsHarness, type FormsHarness } from '../../support/formsHarness';

const EMAILS = ['a@example.com', 'b@example.com'];

let harness: FormsHarness;
let localId: string;

beforeEach(async () => {
  harness = await createFormsHarness();
  ({ localId } = await harness.addSyncedForm());
});
afterEach(() => harness.forms.stop());

function inviteEditors(addEditor: (email: string) => Promise<unknown>, emails = EMAILS) {
  const { database } = harness;
  return sendInvitations({ database, localId, addEditor, onInvitationsChange: jest.fn() }, emails);
}

function readInvitations() {
  return listInvitations(harness.connection, localId);
}

it('starts an invitation only after the previous one is stored', async () => {
  const statusesAtCall: string[][] = [];

  await inviteEditors(async () =>
    statusesAtCall.push((await readInvitations()).map(({ status }) => status)),
  );

  expect(statusesAtCall).toEqual([
    ['failed', 'failed'],
    ['invited', 'failed'],
  ]);
});

it('continues after an address that Google refuses', async () => {
  const addEditor = jest.fn().mockRejectedValueOnce(new ApiError('google_rejected', 'invalid'));

  const failedCount = await inviteEditors(addEditor);

  expect(failedCount).toBe(1);
  expect(await readInvitations()).toEqual([
    { email: 'a@example.com', status: 'failed', errorCode: 'google_rejected' },
    { email: 'b@example.com', status: 'invited', errorCode: null },
  ]);
});

it('fails the remaining addresses at once after a timeout', async () => {
  const addEditor = jest.fn().mockRejectedValue(new ApiError('network_timeout', 'no reply'));

  const failedCount = await inviteEditors(addEditor);

  expect(failedCount).toBe(2);
  expect(addEditor).toHaveBeenCalledTimes(1);
});

it('replaces a failed invitation when its retry succeeds', async () => {
  await inviteEditors(jest.fn().mockRejectedValueOnce(new ApiError('rate_limited', 'throttled')));

  await inviteEditors(jest.fn(), ['a@example.com']);

  expect(await readInvitations()).toEqual(
    EMAILS.map((email) => ({ email, status: 'invited', errorCode: null })),
  );
});

it('deletes invitations and answer defaults together with their form', async () => {
  await inviteEditors(jest.fn());
  await replaceAnswerDefault(harness.connection, localId, '000000ff', '08:45');

  await harness.forms.removeForm(localId);

  expect(await readInvitations()).toEqual([]);
  expect(await selectAnswerDefaults(harness.connection, localId)).toEqual({});
});

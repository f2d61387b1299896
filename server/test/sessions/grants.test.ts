import { beforeEach, describe, expect, it } from 'vitest';

import { signIn } from '../../dev/signIn';
import { BROWSE_SCOPES } from '../../src/google/googleScopes';
import { createApiClient } from '../support/apiClient';
import { expectError, startTestStack, type TestStack, type TestUser } from '../support/testStack';

let stack: TestStack;
let user: TestUser;

beforeEach(async () => {
  stack = await startTestStack();
  user = await stack.createUser();
});

describe('Browse grant', () => {
  it('takes effect on the next request', async () => {
    const { formId } = await user.importForm('Older form');

    const reply = await user.grantAccess({ access: 'browse' });

    expect(reply.body.account.broadDriveGranted).toBe(true);
    expect((await user.get('/drive/files?source=all')).body.files).toMatchObject([{ formId }]);
  });

  it('carries over to the next sign-in', async () => {
    await user.grantAccess({ access: 'browse' });

    const token = await signIn(stack, { email: user.email });

    const reply = await createApiClient(stack.app, { token }).get('/session');
    expect(reply.body.account.broadDriveGranted).toBe(true);
  });

  it('refuses an unticked scope and keeps the session working', async () => {
    const reply = await user.grantAccess({
      access: 'browse',
      deniedScopes: BROWSE_SCOPES.slice(1),
    });

    expectError(reply, 403, 'missing_scope');
    expect((await user.get('/drive/files?source=app')).status).toBe(200);
  });

  it("refuses another account and keeps the session's own", async () => {
    const { email } = await stack.google.createAccount();

    expectError(await user.grantAccess({ access: 'browse', email }), 409, 'account_mismatch');
    expect((await user.get('/session')).body.account).toMatchObject({
      sub: user.sub,
      broadDriveGranted: false,
    });
  });
});

describe('picker grant', () => {
  it('authorizes the picked form and keeps every scope of the session', async () => {
    const { formId } = await user.importForm('Older form');
    const { account } = (await user.get('/session')).body;

    await user.grantAccess({ access: 'pickFile', pickedFileId: formId }, formId);

    expect((await user.get(`/drive/files/${formId}`)).body.isAppAuthorized).toBe(true);
    expect((await user.get('/session')).body.account).toEqual(account);
  });

  it('reports that another file was picked', async () => {
    const { formId } = await user.importForm('Older form');
    const otherForm = await user.importForm('Other form');

    const reply = await user.grantAccess(
      { access: 'pickFile', pickedFileId: otherForm.formId },
      formId,
    );

    expectError(reply, 403, 'file_access_required');
  });

  it('reports that the file was picked in another account', async () => {
    const { formId } = await user.importForm('Older form');
    const { email } = await stack.google.createAccount();
    await stack.google.shareForm(formId, email, 'writer');

    const reply = await user.grantAccess(
      { access: 'pickFile', pickedFileId: formId, email },
      formId,
    );

    expectError(reply, 409, 'account_mismatch');
  });
});

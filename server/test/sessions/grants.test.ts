import { beforeEach, describe, expect, it } from 'vitest';

import { MAX_REFRESH_TOKEN_COUNT } from '../../dev/fakeGoogle/oauth/tokens';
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

  it('keeps Browse access after the next token refresh', async () => {
    await user.grantAccess({ access: 'browse' });
    const { formId } = await user.importForm('Older form');
    await user.importForm('Other form');
    await user.grantAccess({ access: 'pickFile', pickedFileId: formId }, formId);

    await stack.google.expireAccessTokens(user.email);

    expect((await user.get('/drive/files?source=all')).body.files).toHaveLength(2);
  });

  it("does not evict the session's refresh token at Google's token limit", async () => {
    const { formId } = await user.importForm('Older form');
    for (let tokenCount = 1; tokenCount < MAX_REFRESH_TOKEN_COUNT; tokenCount += 1) {
      await stack.google.issueTokens(user.email, ['drive.file']);
    }

    await user.grantAccess({ access: 'pickFile', pickedFileId: formId }, formId);

    await stack.google.expireAccessTokens(user.email);
    expect((await user.get(`/forms/${formId}`)).status).toBe(200);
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

describe('a grant that loses scopes at Google', () => {
  it('loses Browse access and keeps the session', async () => {
    await user.grantAccess({ access: 'browse' });
    await stack.google.revokeScopes(user.email, BROWSE_SCOPES);

    await user.get('/drive/files?source=app');

    expect((await user.get('/session')).body.account.broadDriveGranted).toBe(false);
  });

  it('ends the session if it can no longer edit', async () => {
    await stack.google.revokeScopes(user.email, ['forms.body']);

    expectError(await user.get('/drive/files?source=app'), 401, 'unauthorized');
  });
});

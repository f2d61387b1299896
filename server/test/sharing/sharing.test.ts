import { beforeEach, describe, expect, it } from 'vitest';

import { summarizeSharing } from '../../src/sharing/summarizeSharing';
import { buildQuestionRequest } from '../support/batchRequests';
import { expectError, startTestStack, type TestStack, type TestUser } from '../support/testStack';

const EDITOR_EMAIL = 'colleague@example.com';

let stack: TestStack;
let user: TestUser;
let formId: string;

beforeEach(async () => {
  stack = await startTestStack();
  user = await stack.createUser();
  ({ formId } = await user.createForm());
});

function setResponderAccess(isOpenToAnyone: boolean) {
  return user.put(`/forms/${formId}/responder-access`, { isOpenToAnyone });
}

function inviteEditor(email: string, targetFormId = formId) {
  return user.post(`/forms/${targetFormId}/editors`, { email });
}

async function getSharing() {
  return (await user.get(`/forms/${formId}/sharing`)).body;
}

describe('responder access', () => {
  it('restricts an open form', async () => {
    expect((await setResponderAccess(false)).body.responderAccess).toBe('restricted');
  });

  it('opens a form to anyone without granting edit rights', async () => {
    await setResponderAccess(false);

    expect((await setResponderAccess(true)).body.responderAccess).toBe('anyone');

    const permissions = await stack.google.listPermissions(formId);
    expect(permissions.filter(({ type }) => type === 'anyone')).toMatchObject([
      { role: 'reader', view: 'published' },
    ]);
  });

  it('keeps a restriction when the form is published', async () => {
    await setResponderAccess(false);

    await user.put(`/forms/${formId}/publish-state`, {
      isPublished: true,
      isAcceptingResponses: true,
    });

    expect((await getSharing()).responderAccess).toBe('restricted');
  });
});

describe('editors', () => {
  it('lists the owner first, then an invited editor', async () => {
    await inviteEditor(' Colleague@Example.com ');

    expect((await getSharing()).editors).toMatchObject([
      { email: user.email, role: 'owner', isRemovable: false },
      { email: EDITOR_EMAIL, role: 'writer', isRemovable: true },
    ]);
  });

  it('sends no second invitation on a retry', async () => {
    const firstReply = await inviteEditor(EDITOR_EMAIL);
    await stack.google.addFault(user.email, { method: 'drive.permissions.create', effect: 500 });

    expect((await inviteEditor(EDITOR_EMAIL)).body).toEqual(firstReply.body);
  });

  it('refuses a malformed address', async () => {
    expectError(await inviteEditor('colleague@'), 400, 'invalid_request');
  });

  it('removes an editor, also when the request is repeated', async () => {
    const { permissionId } = (await inviteEditor(EDITOR_EMAIL)).body;
    await user.delete(`/forms/${formId}/editors/${permissionId}`);

    const reply = await user.delete(`/forms/${formId}/editors/${permissionId}`);

    expect(reply.status).toBe(204);
    expect((await getSharing()).editors).toMatchObject([{ role: 'owner' }]);
  });

  it('refuses to remove the owner', async () => {
    const [owner] = (await getSharing()).editors;

    expectError(
      await user.delete(`/forms/${formId}/editors/${owner.permissionId}`),
      403,
      'forbidden',
    );
  });
});

describe('an invited editor with the Browse scopes', () => {
  let editor: TestUser;

  beforeEach(async () => {
    editor = await stack.createUser('browse');
    await inviteEditor(editor.email);
  });

  it('finds the form, although drive.file does not cover it', async () => {
    expect((await editor.get('/drive/files?source=all')).body.files).toMatchObject([
      { formId, canEdit: true, isAppAuthorized: false },
    ]);
  });

  it('edits the form without the picker', async () => {
    const { body: form } = await editor.get(`/forms/${formId}`);

    await editor.sendBatch(form, [buildQuestionRequest('Name')]);

    expect((await stack.google.getForm(formId)).items).toMatchObject([{ title: 'Name' }]);
  });

  it('reads the responses without the picker', async () => {
    await stack.google.submitResponse(formId);

    expect((await editor.get(`/forms/${formId}/responses`)).body.responses).toHaveLength(1);
  });
});

describe('a form that the app did not create', () => {
  it.each(['signIn', 'browse'] as const)('needs the picker with %s access', async (access) => {
    user = await stack.createUser(access);
    const olderForm = await user.importForm('Older form');

    expectError(await inviteEditor(EDITOR_EMAIL, olderForm.formId), 403, 'file_access_required');
  });

  it('can be shared once it is picked', async () => {
    const olderForm = await user.importForm('Older form');
    await user.grantAccess(
      { access: 'pickFile', pickedFileId: olderForm.formId },
      olderForm.formId,
    );

    expect((await inviteEditor(EDITOR_EMAIL, olderForm.formId)).status).toBe(201);
  });

  it('is told apart from a deleted form', async () => {
    await stack.google.deleteForm(formId);

    expectError(await inviteEditor(EDITOR_EMAIL), 404, 'not_found');
  });
});

describe('summarizeSharing', () => {
  const fileAccess = { isAppAuthorized: true, canShare: true };

  it('names the domain that responders are limited to', () => {
    const permissions = [
      { id: '1', type: 'domain', role: 'reader', view: 'published', domain: 'example.org' },
    ];

    expect(summarizeSharing({ ...fileAccess, permissions })).toMatchObject({
      responderAccess: 'domain',
      responderDomain: 'example.org',
      editors: [],
    });
  });

  it('lists an editor of an unknown grantee type as a group', () => {
    const permissions = [{ id: '1', type: 'audience', role: 'writer' }];

    expect(summarizeSharing({ ...fileAccess, permissions }).editors).toMatchObject([
      { granteeType: 'group' },
    ]);
  });

  it('lists a shared drive manager as an editor who cannot be removed', () => {
    const permissions = [
      { id: '1', type: 'user', role: 'organizer', permissionDetails: [{ inherited: true }] },
    ];

    expect(summarizeSharing({ ...fileAccess, permissions }).editors).toMatchObject([
      { role: 'writer', isRemovable: false },
    ]);
  });
});

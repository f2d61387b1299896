import { beforeEach, describe, expect, it } from 'vitest';

import { buildQuestionRequest } from '../support/batchRequests';
import { expectError, startTestStack, type TestStack, type TestUser } from '../support/testStack';

let stack: TestStack;
let user: TestUser;

beforeEach(async () => {
  stack = await startTestStack();
  user = await stack.createUser('browse');
});

async function listFileNames(query: Record<string, string> = {}) {
  const reply = await user.get(`/drive/files?${new URLSearchParams({ source: 'all', ...query })}`);
  expect(reply).toMatchObject({ status: 200 });
  return reply.body.files.map((file: { name: string }) => file.name);
}

describe('GET /drive/files', () => {
  it('lists the most recently changed form first', async () => {
    const { formId } = await user.importForm('Edited');
    await user.importForm('Unchanged');
    await stack.google.editForm(formId, [buildQuestionRequest('Name')]);

    expect(await listFileNames()).toEqual(['Edited', 'Unchanged']);
  });

  it('includes shared drives and excludes the trash', async () => {
    await user.importForm('In a shared drive', { isInSharedDrive: true });
    await stack.google.trashForm((await user.importForm('Trashed')).formId);

    expect(await listFileNames()).toEqual(['In a shared drive']);
  });

  it("lists only the app's forms for source=app, even with Browse access", async () => {
    await user.importForm('Older form');
    await user.importForm('App form', { isAppAuthorized: true });

    expect(await listFileNames({ source: 'app' })).toEqual(['App form']);
  });

  it('requires Browse access for source=all', async () => {
    const otherUser = await stack.createUser();

    expectError(await otherUser.get('/drive/files?source=all'), 403, 'missing_scope');
  });

  it.each([
    ["Year 7's", ["Year 7's trip"]],
    ['  year   7’s ', ["Year 7's trip"]],
    ["Parents'", ['Parents’ evening']],
    ['A\\B', ['A\\B test']],
    ['A\\', ['A\\B test']],
    ["x' or name contains 'Year", []],
  ])('searches for %j as text', async (search, expectedNames) => {
    for (const name of ["Year 7's trip", 'Parents’ evening', 'A\\B test']) {
      await user.importForm(name);
    }

    expect(await listFileNames({ search })).toEqual(expectedNames);
  });

  it('continues from nextPageToken', async () => {
    await stack.google.configureAccount(user.email, { filesPageSize: 1 });
    await user.importForm('First');
    await user.importForm('Second');

    const { files, nextPageToken } = (await user.get('/drive/files?source=all')).body;

    const names = [files[0].name, ...(await listFileNames({ pageToken: nextPageToken }))];
    expect(names.sort()).toEqual(['First', 'Second']);
  });
});

describe('/drive/files/{formId}', () => {
  it('describes a view-only form of another owner', async () => {
    const owner = await stack.createUser();
    const { formId } = await owner.importForm('Staff survey');
    await stack.google.shareForm(formId, user.email, 'reader');

    expect((await user.get(`/drive/files/${formId}`)).body).toEqual({
      formId,
      name: 'Staff survey',
      modifiedTime: expect.stringMatching(/^\d{4}-.+Z$/),
      canEdit: false,
      isAppAuthorized: false,
      isOwnedByUser: false,
      ownerName: owner.displayName,
      isTrashed: false,
    });
  });

  it('reports a trashed form', async () => {
    const { formId } = await user.createForm();
    await stack.google.trashForm(formId);

    expect((await user.get(`/drive/files/${formId}`)).body.isTrashed).toBe(true);
  });

  it('renames the file', async () => {
    const { formId } = await user.createForm();

    await user.patch(`/drive/files/${formId}`, { name: 'Unit 3' });

    expect(await stack.google.listForms(user.email)).toMatchObject([{ name: 'Unit 3' }]);
  });
});

describe('POST /drive/files/{formId}/copy', () => {
  async function getResponderAccessOfCopy(formId: string) {
    const { body: copy } = await user.post(`/drive/files/${formId}/copy`, { name: 'Copy' });
    return (await user.get(`/forms/${copy.formId}/sharing`)).body.responderAccess;
  }

  it('copies the questions to a new form', async () => {
    const form = await user.createForm();
    await user.sendBatch(form, [buildQuestionRequest('Name')]);

    const { body: copy } = await user.post(`/drive/files/${form.formId}/copy`, { name: 'Copy' });

    expect(copy.formId).not.toBe(form.formId);
    expect((await stack.google.getForm(copy.formId)).items).toMatchObject([{ title: 'Name' }]);
  });

  it.each([
    [false, 'restricted'],
    [true, 'anyone'],
  ])('keeps isOpenToAnyone %s on the copy', async (isOpenToAnyone, expectedAccess) => {
    const { formId } = await user.createForm();
    await user.put(`/forms/${formId}/responder-access`, { isOpenToAnyone });

    expect(await getResponderAccessOfCopy(formId)).toBe(expectedAccess);
  });

  it("keeps a Workspace form's domain responders on the copy", async () => {
    await stack.google.configureAccount(user.email, { workspaceDomain: 'example.org' });
    const { formId } = await user.createForm();

    expect(await getResponderAccessOfCopy(formId)).toBe('domain');
  });

  it('does not open the copy of a restricted Workspace form to the domain', async () => {
    await stack.google.configureAccount(user.email, { workspaceDomain: 'example.org' });
    const { formId } = await user.createForm();
    await stack.google.unshareForm(formId, 'example.org');

    expect(await getResponderAccessOfCopy(formId)).toBe('restricted');
  });

  it('asks for the picker when the app did not create the form', async () => {
    const { formId } = await user.importForm('Older form');

    const reply = await user.post(`/drive/files/${formId}/copy`, { name: 'Copy' });

    expectError(reply, 403, 'file_access_required');
  });
});

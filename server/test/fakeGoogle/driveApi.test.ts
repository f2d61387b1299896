import type { drive_v3 } from '@googleapis/drive';
import { describe, expect, it } from 'vitest';

import { buildItem } from './formBuilders';
import { BROWSE_SCOPES, SIGN_IN_SCOPES, startGoogleFixture } from './googleFixture';

const { control, createUser, createUserWithForm } = await startGoogleFixture();
const teacher = await createUser({ scopes: BROWSE_SCOPES, hasSampleForms: true });

async function listNames(parameters: drive_v3.Params$Resource$Files$List, { drive } = teacher) {
  const { data } = await drive.files.list({ orderBy: 'modifiedTime desc', ...parameters });
  return data.files?.map((file) => file.name);
}

function buildDriveError(status: number, reason: string) {
  return { status, response: { data: { error: { errors: [{ reason }] } } } };
}

describe('files.list', () => {
  it('lists only the files that the app created under drive.file', async () => {
    const user = await createUser({ hasSampleForms: true });

    expect(await listNames({}, user)).toEqual([
      'Unit 3: Cells',
      'Spring fair RSVP',
      'Workshop feedback',
    ]);
  });

  it.each([
    [String.raw`name contains 'year 7\'s'`, ["Year 7's museum trip"]],
    [`name contains 'shop'`, []],
    [`name = 'Chess club sign-up'`, ['Chess club sign-up']],
    [`trashed=false and (name contains 'chess' or name contains 'work')`, ['Workshop feedback']],
  ])('evaluates q=%s', async (q, expectedNames) => {
    expect(await listNames({ q })).toEqual(expectedNames);
  });

  it.each([`name contains 'Year 7's'`, String.raw`name = 'a\'`, `title = 'a'`, `(trashed = true`])(
    'rejects q=%s',
    async (q) => {
      await expect(listNames({ q })).rejects.toMatchObject(buildDriveError(400, 'invalid'));
    },
  );

  it('lists shared drives only with includeItemsFromAllDrives', async () => {
    const parameters = { q: "name contains 'equipment'", supportsAllDrives: true };

    expect(await listNames(parameters)).toEqual([]);
    expect(await listNames({ ...parameters, includeItemsFromAllDrives: true })).toHaveLength(1);
  });

  it('continues at nextPageToken', async () => {
    const { data } = await teacher.drive.files.list({ pageSize: 1, orderBy: 'modifiedTime desc' });

    const names = await listNames({ pageSize: 1, pageToken: data.nextPageToken ?? '' });

    expect(names).toEqual(['Spring fair RSVP']);
  });

  it('returns only the requested fields', async () => {
    const { data } = await teacher.drive.files.list({
      q: "name contains 'wellbeing'",
      fields: 'files(owners(displayName),capabilities/canEdit)',
    });

    expect(data).toEqual({
      files: [{ owners: [{ displayName: 'Demo Colleague' }], capabilities: { canEdit: false } }],
    });
  });
});

describe('files.get', () => {
  it('returns 404 for a file in a shared drive without supportsAllDrives', async () => {
    const { drive, formId } = await createUserWithForm({ isInSharedDrive: true });

    await expect(drive.files.get({ fileId: formId })).rejects.toThrow(`File not found: ${formId}.`);
  });

  it('reports the previous modifiedTime during the configured lag', async () => {
    const modifiedTime = '2026-01-01T00:00:00.000Z';
    const { drive, formId, email } = await createUserWithForm({ modifiedTime });
    await control.configureAccount(email, { modifiedTimeLagMs: 180_000 });
    await drive.files.update({ fileId: formId, requestBody: { name: 'Renamed' } });

    const { data } = await drive.files.get({ fileId: formId, fields: 'name,modifiedTime' });

    expect(data).toEqual({ name: 'Renamed', modifiedTime });
  });
});

describe('files.copy', () => {
  it('creates an unpublished form with the same title and ids', async () => {
    const items = [buildItem()];
    const { drive, formId } = await createUserWithForm({
      form: { info: { title: 'Quiz' }, items },
    });

    const { data } = await drive.files.copy({ fileId: formId, requestBody: { name: 'Copy' } });

    const copy = await control.getForm(data.id ?? '');
    expect(copy).toMatchObject({ info: { title: 'Quiz', documentTitle: 'Copy' }, items });
    expect(copy.publishSettings).toEqual({ publishState: {} });
  });

  it.each([
    [404, 'notFound', SIGN_IN_SCOPES],
    [403, 'appNotAuthorizedToFile', BROWSE_SCOPES],
  ])('returns %i %s for a file that was not picked', async (status, reason, scopes) => {
    const { drive, formId } = await createUserWithForm({ isAppAuthorized: false }, scopes);

    await expect(drive.files.copy({ fileId: formId })).rejects.toMatchObject(
      buildDriveError(status, reason),
    );
  });
});

describe('permissions', () => {
  const editor = { type: 'user', role: 'writer', emailAddress: 'editor@example.com' };

  it.each([
    [undefined, ['user']],
    ['published', ['user', 'anyone']],
  ])(
    'with includePermissionsForView=%s lists types %j',
    async (includePermissionsForView, expectedTypes) => {
      const { drive, formId } = await createUserWithForm();

      const { data } = await drive.permissions.list({ fileId: formId, includePermissionsForView });

      expect(data.permissions?.map(({ type }) => type)).toEqual(expectedTypes);
    },
  );

  it('keeps one permission when an editor is invited twice', async () => {
    const { drive, formId } = await createUserWithForm();

    await drive.permissions.create({ fileId: formId, requestBody: editor });
    await drive.permissions.create({ fileId: formId, requestBody: editor });

    const permissions = await control.listPermissions(formId);
    expect(permissions.filter(({ role }) => role === 'writer')).toMatchObject([editor]);
  });

  it.each([
    ['a malformed address', { requestBody: { ...editor, emailAddress: 'editor@' } }, 'invalid'],
    [
      'a reader without a view',
      { requestBody: { ...editor, role: 'reader' } },
      'invalidSharingRequest',
    ],
    [
      'an unnotified address with no account',
      { requestBody: editor, sendNotificationEmail: false },
      'invalidSharingRequest',
    ],
  ])('rejects %s', async (_, parameters, reason) => {
    const { drive, formId } = await createUserWithForm();

    await expect(drive.permissions.create({ fileId: formId, ...parameters })).rejects.toMatchObject(
      buildDriveError(400, reason),
    );
  });
});

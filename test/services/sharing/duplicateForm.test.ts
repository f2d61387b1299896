import { appendItems } from '../../../src/domain/ops/edits';
import { ApiError } from '../../../src/lib/api/ApiError';
import {
  type DuplicateDependencies,
  duplicateForm,
} from '../../../src/services/sharing/duplicateForm';
import { buildLetterItems, ID_A, listTitles, setTitle } from '../../support/formEdits';
import { createFormsHarness, type FormsHarness, type SyncedForm } from '../../support/formsHarness';

let harness: FormsHarness;
let original: SyncedForm;
let copyFile: jest.Mock;

beforeEach(async () => {
  harness = await createFormsHarness();
  original = await harness.addSyncedForm({ items: buildLetterItems('AB') });
  const { server } = harness;
  copyFile = jest.fn(async (formId: string) =>
    server.getDriveFile(server.importForm({ ...server.getForm(formId), formId: 'copy' })),
  );
});
afterEach(() => harness.forms.stop());

function buildDependencies(overrides: Partial<DuplicateDependencies> = {}): DuplicateDependencies {
  return {
    forms: harness.forms,
    driveApi: { copyFile },
    diagnostics: { reportFailure: jest.fn() },
    confirmMissingEdits: async () => false,
    requestFileAccess: async () => false,
    ...overrides,
  };
}

async function loadCopy(localId: string | null) {
  return (await harness.forms.loadForm(String(localId))).form;
}

it('gives the copy its own title, within the length limit', async () => {
  const localId = await duplicateForm(buildDependencies(), original.localId, '😀'.repeat(308));

  expect((await loadCopy(localId)).info.title).toBe('😀'.repeat(300));
  expect(original.getState().form.info.title).toBe('Field trip');
});

it('sends unsent edits before Drive copies the form', async () => {
  await original.editLocally(setTitle(ID_A, 'Edited'));

  const localId = await duplicateForm(buildDependencies(), original.localId, 'Copy');

  expect(listTitles(await loadCopy(localId))).toEqual(['Edited', 'B']);
});

it('asks before it copies a form whose edits could not be sent', async () => {
  const confirmMissingEdits = jest.fn().mockResolvedValue(false);
  harness.failNextCalls('batchUpdate', 'google_unavailable');
  await original.editLocally(setTitle(ID_A, 'Edited'));

  const localId = await duplicateForm(
    buildDependencies({ confirmMissingEdits }),
    original.localId,
    'Copy',
  );

  expect(confirmMissingEdits).toHaveBeenCalledWith(1);
  expect(localId).toBeNull();
  expect(copyFile).not.toHaveBeenCalled();
});

it('copies a form that is not at Google yet on the device', async () => {
  harness.setOnline(false);
  const draftId = await harness.forms.createForm({
    title: 'Draft',
    edit: appendItems(buildLetterItems('C')),
  });

  const copy = await loadCopy(await duplicateForm(buildDependencies(), draftId, 'Copy of Draft'));

  expect(copy).toMatchObject({ info: { title: 'Copy of Draft' }, items: [{ title: 'C' }] });
});

it.each([
  [true, 2],
  [false, 1],
])(
  'when the picker resolves with %s, leaves %i forms in the list',
  async (isPicked, expectedCount) => {
    copyFile.mockRejectedValueOnce(new ApiError('file_access_required', 'not picked'));

    await duplicateForm(
      buildDependencies({ requestFileAccess: async () => isPicked }),
      original.localId,
      'Copy',
    );

    expect(harness.forms.listStore.getState().summaries).toHaveLength(expectedCount);
  },
);

it('resolves with the copy when its first fetch fails', async () => {
  harness.failNextCalls('getForm', 'google_unavailable');

  const localId = await duplicateForm(buildDependencies(), original.localId, 'Copy');

  expect(harness.forms.listStore.getState().summaries).toContainEqual(
    expect.objectContaining({ localId }),
  );
});

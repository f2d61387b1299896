import { MAX_FORM_TITLE_LENGTH } from '../../domain/forms/limits';
import type { DriveFile } from '../../domain/forms/types';
import { updateInfo } from '../../domain/ops/edits';
import { normalizeLine } from '../../domain/text';
import { hasErrorCode } from '../../lib/api/ApiError';
import type { DriveApi } from '../../lib/api/driveApi';
import type { DiagnosticsService } from '../diagnostics/diagnosticsService';
import type { FormsService } from '../forms/types';

export interface DuplicateDependencies {
  forms: FormsService;
  driveApi: Pick<DriveApi, 'copyFile'>;
  diagnostics: DiagnosticsService;
  /** Asks whether to make a copy that lacks `opCount` unsent edits. */
  confirmMissingEdits(opCount: number): Promise<boolean>;
  requestFileAccess(formId: string): Promise<boolean>;
}

/** Resolves with the copy's `localId`, or with `null` if the user cancels. */
export async function duplicateForm(
  dependencies: DuplicateDependencies,
  localId: string,
  requestedTitle: string,
): Promise<string | null> {
  const { forms, diagnostics } = dependencies;
  const title = Array.from(normalizeLine(requestedTitle)).slice(0, MAX_FORM_TITLE_LENGTH).join('');
  const copyLocalId = await createCopy(dependencies, localId, title);
  if (copyLocalId === null) {
    return null;
  }
  try {
    // Drive names the file only, and the list shows the title inside the form.
    await forms.refreshForm(copyLocalId);
    await forms.editForm(copyLocalId, updateInfo({ title }));
  } catch (error) {
    // The copy exists, so a rejection would lead the user to make a second one.
    diagnostics.reportFailure('sharing', error);
  }
  return copyLocalId;
}

async function createCopy(
  dependencies: DuplicateDependencies,
  localId: string,
  title: string,
): Promise<string | null> {
  const { forms, confirmMissingEdits } = dependencies;
  await forms.syncNow(localId);
  const { formId, pendingOps } = await forms.loadForm(localId);
  if (formId === null) {
    return (await forms.saveAsNewForm(localId)).localId;
  }
  if (pendingOps.length > 0 && !(await confirmMissingEdits(pendingOps.length))) {
    return null;
  }
  const file = await copyDriveFile(dependencies, formId, title);
  return file && forms.addDriveFile(file);
}

async function copyDriveFile(
  { driveApi, requestFileAccess }: DuplicateDependencies,
  formId: string,
  name: string,
): Promise<DriveFile | null> {
  try {
    return await driveApi.copyFile(formId, name);
  } catch (error) {
    if (!hasErrorCode(error, 'file_access_required')) {
      throw error;
    }
    return (await requestFileAccess(formId)) ? driveApi.copyFile(formId, name) : null;
  }
}

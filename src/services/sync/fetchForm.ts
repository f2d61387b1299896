import type { DriveFile } from '../../domain/forms/types';
import { hasSameContent } from '../../domain/ops/formContent';
import type { FormRecord } from '../../domain/ops/formRecord';
import { reconcileForm } from '../../domain/ops/reconcileForm';
import { ApiError, hasErrorCode } from '../../lib/api/ApiError';
import type { FormSession } from './FormSession';

// The caller of each function holds `session.lock`.

/** Resolves with `null` if Drive does not answer for the file; the Forms API then decides. */
export async function readDriveFile(
  session: FormSession,
  formId: string,
): Promise<DriveFile | null> {
  const file = await session.api.getDriveFile(formId).catch((error: unknown) => {
    if (hasErrorCode(error, 'network_unreachable', 'network_timeout', 'unauthorized')) {
      throw error;
    }
    return null;
  });
  // The Forms API still serves a trashed form, which its owner considers deleted.
  if (file?.isTrashed) {
    throw new ApiError('not_found', `formId ${formId} is in the trash`);
  }
  return file;
}

/** Revision check 2: fetches the form unless Drive's `modifiedTime` shows that it is unchanged. */
export async function fetchFormIfModified(session: FormSession, formId: string): Promise<void> {
  const file = await readDriveFile(session, formId);
  const { driveModifiedTime, unconfirmedBatches, errorCode } = session.record;
  const isUnchanged = file !== null && file.modifiedTime === driveModifiedTime;
  if (!isUnchanged || unconfirmedBatches.length > 0 || errorCode !== null) {
    await fetchAndReconcile(session, formId, file);
  }
}

/** `file` must be read before the fetch, so that its time is never later than the stored form. */
export async function fetchAndReconcile(
  session: FormSession,
  formId: string,
  file: DriveFile | null,
): Promise<void> {
  const fetchedForm = await session.api.getForm(formId);
  const { record } = session;
  const isDisplayChange =
    record.pendingOps.length === 0 && !hasSameContent(record.baseForm, fetchedForm);
  if (isDisplayChange && session.deferRefreshIfHeld()) {
    return;
  }
  const editedAt = file && isDisplayChange ? Date.parse(file.modifiedTime) : 0;
  const reconciledRecord = reconcileForm({ ...record, ...getFileFields(file) }, fetchedForm);
  await session.setRecord({
    ...reconciledRecord,
    hasContent: true,
    errorCode: null,
    lastEditedAt: Math.max(record.lastEditedAt, editedAt),
    lastSyncedAt: reconciledRecord.pendingOps.length === 0 ? Date.now() : record.lastSyncedAt,
  });
}

function getFileFields(file: DriveFile | null): Partial<FormRecord> {
  return file
    ? { driveModifiedTime: file.modifiedTime, fileName: file.name, canEdit: file.canEdit }
    : {};
}

import { getEditableInfo } from '../../domain/ops/formContent';
import { reconcileCreatedForm } from '../../domain/ops/reconcileForm';
import { selectBatch } from '../../domain/ops/selectBatch';
import { ApiError, hasErrorCode, isTransientError } from '../../lib/api/ApiError';
import { fetchAndReconcile, fetchFormIfModified } from './fetchForm';
import type { FormSession } from './FormSession';
import { sendBatch } from './sendBatch';

/** A revision that keeps moving with no change in content is left to the backoff after this. */
const MAX_STALE_REVISION_COUNT = 3;

export function needsFlush(session: FormSession): boolean {
  const { formId, isRenamePending } = session.record;
  return formId === null || isRenamePending || listSendableOpIds(session).length > 0;
}

/** One attempt to bring Google up to date. The caller holds `session.lock`. */
export async function flushForm(session: FormSession): Promise<void> {
  let { formId } = session.record;
  if (formId === null) {
    formId = await createRemoteForm(session);
  } else {
    await fetchFormIfModified(session, formId);
  }
  await sendQueue(session, formId);
  if (session.record.isRenamePending) {
    await renameDriveFile(session, formId);
  }
}

function listSendableOpIds({ record, undoableOpIds }: FormSession): string[] {
  return record.remoteForm === null && undoableOpIds.size === 0
    ? selectBatch(record.pendingOps)
    : [];
}

async function createRemoteForm(session: FormSession): Promise<string> {
  const { localId, baseForm, isCreateSent } = session.record;
  await session.updateRecord({ isCreateSent: true });
  const { title } = getEditableInfo(baseForm);
  const form = await session.api.createForm({ title, localId, isRetry: isCreateSent });
  await session.setRecord({
    ...reconcileCreatedForm(session.record, form),
    // The file is named after `localId`, so that a retry can find it.
    isRenamePending: true,
    errorCode: null,
  });
  return form.formId;
}

async function sendQueue(session: FormSession, formId: string): Promise<void> {
  // Edits made during this flush schedule their own, so that typing does not send a batch per reply.
  const initialOpIds = new Set(session.record.pendingOps.map(({ opId }) => opId));
  let maxOpCount = Infinity;
  let staleRevisionCount = 0;

  while (listSendableOpIds(session).some((opId) => initialOpIds.has(opId))) {
    const opIds = listSendableOpIds(session).slice(0, maxOpCount);
    switch (await sendBatch(session, formId, opIds)) {
      case 'committed':
        break;
      case 'batchRejected':
        maxOpCount = Math.ceil(opIds.length / 2);
        break;
      case 'opFailed':
        maxOpCount = Infinity;
        break;
      case 'staleRevision':
        staleRevisionCount += 1;
        if (staleRevisionCount > MAX_STALE_REVISION_COUNT) {
          throw new ApiError('google_unavailable', `revisionId of formId ${formId} keeps changing`);
        }
        await fetchAndReconcile(session, formId, null);
    }
  }
}

async function renameDriveFile(session: FormSession, formId: string): Promise<void> {
  const { title } = getEditableInfo(session.record.baseForm);
  const file = await session.api.renameDriveFile(formId, title).catch((error: unknown) => {
    if (isTransientError(error) || hasErrorCode(error, 'unauthorized')) {
      throw error;
    }
    // The app may edit an older form without the right to rename its file.
    session.reportFailure(error);
    return null;
  });
  if (file) {
    // The rename can move the revision, which would turn a later image edit into a conflict.
    await fetchAndReconcile(session, formId, file);
  }
  await session.updateRecord({ isRenamePending: false });
}

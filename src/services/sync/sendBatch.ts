import { isEqual } from 'es-toolkit';

import { findImageBytes } from '../../db/pendingImagesRepository';
import type { Form } from '../../domain/forms/types';
import { acknowledgeBatch, splitQueue } from '../../domain/ops/acknowledgeBatch';
import { applyOps } from '../../domain/ops/applyOps';
import { buildBatchRequests } from '../../domain/ops/buildBatchRequests';
import { getUploadUri } from '../../domain/ops/images';
import { setOpErrorCode } from '../../domain/ops/opQueue';
import { type Op, type PendingOp, REJECTION_CODES } from '../../domain/ops/types';
import { ApiError, hasErrorCode } from '../../lib/api/ApiError';
import type { BatchImage } from '../../lib/api/formsApi';
import type { FormSession } from './FormSession';

export type BatchOutcome =
  | 'committed'
  | 'staleRevision'
  | 'opFailed'
  /** Google refused the batch without naming one of its several requests. */
  | 'batchRejected';

/** Revision check 1. The caller holds `session.lock`. */
export async function sendBatch(
  session: FormSession,
  formId: string,
  opIds: readonly string[],
): Promise<BatchOutcome> {
  const { baseForm, unconfirmedBatches } = session.record;
  const { batchOps, remainingOps } = splitQueue(session.record, opIds);
  if (batchOps.length === 0) {
    // A move past nothing but a failed op's item has no effect at Google.
    await session.updateRecord({ pendingOps: remainingOps });
    return 'committed';
  }

  // Stored first, so that the batch is recognized if the app is killed before the reply arrives.
  const otherBatches = unconfirmedBatches.filter((batch) => !isEqual(batch, opIds));
  await session.updateRecord({ unconfirmedBatches: [...otherBatches, opIds] });

  try {
    const committedForm = await commitOps(session, formId, baseForm, batchOps);
    const record = acknowledgeBatch(session.record, opIds, committedForm);
    await session.setRecord({ ...record, lastSyncedAt: Date.now() });
    return 'committed';
  } catch (error) {
    if (hasErrorCode(error, 'revision_conflict')) {
      // The batch stays unconfirmed: the HTTP stack may have sent it twice.
      return 'staleRevision';
    }
    const errorCode = REJECTION_CODES.find((code) => hasErrorCode(error, code));
    if (errorCode === undefined) {
      throw error;
    }
    session.reportFailure(error);
    const failedOp = findFailedOp(batchOps, error);
    const record = { ...session.record, unconfirmedBatches };
    await session.setRecord(failedOp ? setOpErrorCode(record, failedOp.opId, errorCode) : record);
    return failedOp ? 'opFailed' : 'batchRejected';
  }
}

/** Resolves with the form as it was directly after the batch. */
async function commitOps(
  session: FormSession,
  formId: string,
  baseForm: Form,
  batchOps: readonly PendingOp[],
): Promise<Form> {
  const ops = batchOps.map(({ op }) => op);
  const images = await loadImages(session, ops);
  const { revisionId, form } = await session.api.batchUpdate(formId, {
    requiredRevisionId: baseForm.revisionId,
    requests: buildBatchRequests(baseForm, ops),
    images,
  });
  // A form at a later revision may hold a co-editor's change, which the next batch must detect.
  return form?.revisionId === revisionId ? form : { ...applyOps(baseForm, ops), revisionId };
}

async function loadImages(session: FormSession, ops: readonly Op[]): Promise<BatchImage[]> {
  const { database } = session.dependencies;
  const images: BatchImage[] = [];
  for (const [requestIndex, localUri] of ops.map(getUploadUri).entries()) {
    if (localUri !== undefined) {
      const base64 = await database.runQuery((connection) => findImageBytes(connection, localUri));
      if (base64 === null) {
        throw new ApiError('image_rejected', `no bytes are stored for ${localUri}`, requestIndex);
      }
      images.push({ requestIndex, base64 });
    }
  }
  return images;
}

function findFailedOp(batchOps: readonly PendingOp[], error: unknown): PendingOp | undefined {
  if (batchOps.length === 1) {
    return batchOps[0];
  }
  const requestIndex = error instanceof ApiError ? error.requestIndex : undefined;
  return requestIndex === undefined ? undefined : batchOps[requestIndex];
}

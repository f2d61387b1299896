import type { Form } from '../forms/types';
import { acknowledgeBatch, applyBatch, replaceBaseForm, splitQueue } from './acknowledgeBatch';
import { findItem, hasSameContent } from './formContent';
import type { FormRecord } from './formRecord';
import { isImageOverwrite } from './images';
import { repairOps } from './repairOps';
import type { PendingOp } from './types';

/** Decides what a fetched form means for the queue. A conflict sets `remoteForm`. */
export function reconcileForm(record: FormRecord, fetchedForm: Form): FormRecord {
  const { baseForm, unconfirmedBatches } = record;
  const committedBatch = unconfirmedBatches.find((opIds) =>
    hasSameContent(applyBatch(record, opIds), fetchedForm),
  );
  const unverifiedOps =
    committedBatch && isCommitCertain(record, fetchedForm)
      ? splitQueue(record, committedBatch).remainingOps
      : record.pendingOps;
  if (mayOverwriteSwappedImage(unverifiedOps, baseForm, fetchedForm)) {
    return { ...record, remoteForm: fetchedForm };
  }
  // At one revision, the two can differ only where Google normalized a value of the last batch.
  if (baseForm.revisionId === fetchedForm.revisionId || hasSameContent(baseForm, fetchedForm)) {
    return { ...record, baseForm: fetchedForm, remoteForm: null };
  }
  if (committedBatch) {
    return acknowledgeBatch(record, committedBatch, fetchedForm);
  }
  if (record.pendingOps.length === 0) {
    return replaceBaseForm(record, fetchedForm, []);
  }
  return { ...record, remoteForm: fetchedForm };
}

/** Google's default settings depend on the account: a Workspace form collects e-mail addresses. */
export function reconcileCreatedForm(record: FormRecord, createdForm: Form): FormRecord {
  const baseForm = { ...record.baseForm, settings: createdForm.settings };
  const { pendingOps } = repairOps(record.pendingOps, baseForm);
  return reconcileForm(
    { ...record, formId: createdForm.formId, baseForm, pendingOps },
    createdForm,
  );
}

/** Content comparison cannot see that a picture was swapped, so only the revision rules it out. */
export function mayOverwriteSwappedImage(
  pendingOps: readonly PendingOp[],
  knownForm: Form,
  fetchedForm: Form,
): boolean {
  return (
    fetchedForm.revisionId !== knownForm.revisionId &&
    pendingOps.some(
      ({ op }) => 'itemId' in op && isImageOverwrite(op) && findItem(fetchedForm, op.itemId),
    )
  );
}

/** A co-editor could make a batch's other visible changes too, but not create its item ids. */
function isCommitCertain(
  { pendingOps, unconfirmedBatches }: FormRecord,
  fetchedForm: Form,
): boolean {
  return (
    unconfirmedBatches.length === 1 &&
    pendingOps.some(({ op }) => op.type === 'createItem' && findItem(fetchedForm, op.itemId))
  );
}

import type { Form } from '../forms/types';
import { acknowledgeBatch, applyBatch, replaceBaseForm } from './acknowledgeBatch';
import { findItem, hasSameContent } from './formContent';
import type { FormRecord } from './formRecord';
import { isImageOverwrite } from './images';
import { repairOps } from './repairOps';
import type { PendingOp } from './types';

/** Decides what a fetched form means for the queue. A conflict sets `remoteForm`. */
export function reconcileForm(record: FormRecord, fetchedForm: Form): FormRecord {
  if (mayOverwriteSwappedImage(record.pendingOps, record.baseForm, fetchedForm)) {
    return { ...record, remoteForm: fetchedForm };
  }
  if (hasSameContent(record.baseForm, fetchedForm)) {
    return { ...record, baseForm: fetchedForm, remoteForm: null };
  }
  const committedBatch = record.unconfirmedBatches.find((opIds) =>
    hasSameContent(applyBatch(record, opIds), fetchedForm),
  );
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

import type { Form } from '../../domain/forms/types';
import { replaceBaseForm } from '../../domain/ops/acknowledgeBatch';
import { hasSameContent } from '../../domain/ops/formContent';
import type { PublishState } from '../../domain/ops/formRecord';
import { removeOp, setOpErrorCode } from '../../domain/ops/opQueue';
import { rebaseOps } from '../../domain/ops/rebaseOps';
import { mayOverwriteSwappedImage } from '../../domain/ops/reconcileForm';
import type { ReapplyResult } from '../forms/types';
import { fetchAndReconcile } from './fetchForm';
import type { FormSession } from './FormSession';
import { storeFetchFailure } from './refreshForm';

// These actions take `session.lock`, because a request in flight depends on what they rewrite.

export function retryOp(session: FormSession, opId: string): Promise<void> {
  return session.lock.runExclusive(() =>
    session.setRecord(setOpErrorCode(session.record, opId, null)),
  );
}

export function discardOp(session: FormSession, opId: string): Promise<number> {
  return session.lock.runExclusive(async () => {
    const { record, droppedOpCount } = removeOp(session.record, opId);
    await session.setRecord(record);
    return droppedOpCount;
  });
}

export function discardEdits(session: FormSession): Promise<void> {
  return session.lock.runExclusive(() => {
    const { record } = session;
    return session.setRecord(replaceBaseForm(record, record.remoteForm ?? record.baseForm, []));
  });
}

/** Offline, it rebases onto the stored remote form; the revision checks catch any later change. */
export function reapplyEdits(session: FormSession, reviewedForm: Form): Promise<ReapplyResult> {
  return session.lock.runExclusive(async () => {
    if (session.canReachServer) {
      await fetchAndReconcile(session, reviewedForm.formId, null).catch(async (error: unknown) => {
        await storeFetchFailure(session, error);
        throw error;
      });
    }
    const { record } = session;
    const { remoteForm } = record;
    if (!remoteForm) {
      return { status: 'reapplied', droppedOpCount: 0 };
    }
    if (
      !hasSameContent(reviewedForm, remoteForm) ||
      mayOverwriteSwappedImage(record.pendingOps, reviewedForm, remoteForm)
    ) {
      return { status: 'changedAgain', remoteForm };
    }
    const queue = rebaseOps(record, remoteForm);
    await session.setRecord(replaceBaseForm(record, remoteForm, queue.pendingOps));
    return { status: 'reapplied', droppedOpCount: queue.droppedOps.length };
  });
}

export function setPublishState(session: FormSession, publishState: PublishState): Promise<void> {
  const applyState = (form: Form): Form => ({ ...form, publishSettings: { publishState } });
  return session.lock.runExclusive(() => {
    const { baseForm, remoteForm } = session.record;
    return session.updateRecord({
      baseForm: applyState(baseForm),
      remoteForm: remoteForm && applyState(remoteForm),
    });
  });
}

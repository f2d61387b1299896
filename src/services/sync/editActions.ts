import type { Form } from '../../domain/forms/types';
import { applyPendingOps, type FormRecord } from '../../domain/ops/formRecord';
import { appendOps, removeOp } from '../../domain/ops/opQueue';
import { createPendingOp } from '../../domain/ops/repairOps';
import type { FormEdit, PendingOp } from '../../domain/ops/types';
import type { UndoableEdit } from '../forms/types';
import type { FormSession } from './FormSession';

// Edits never take `session.lock`, so they never wait for the network. They touch only unsent ops.

export function editForm(session: FormSession, edit: FormEdit): Promise<void> {
  return enqueueOps(session, createPendingOps(session, edit));
}

/** Calls `onRelease` when the queue may be sent again. */
export async function editFormWithUndo(
  session: FormSession,
  edit: FormEdit,
  onRelease: () => void,
): Promise<UndoableEdit> {
  const newOps = createPendingOps(session, edit);
  const opIds = newOps.map(({ opId }) => opId);

  /** Returns `false` if the edit was already undone or confirmed. */
  function releaseQueue(): boolean {
    const releasedOpIds = opIds.filter((opId) => session.undoableOpIds.delete(opId));
    onRelease();
    return releasedOpIds.length > 0;
  }

  opIds.forEach((opId) => session.undoableOpIds.add(opId));
  try {
    await enqueueOps(session, newOps);
  } catch (error) {
    releaseQueue();
    throw error;
  }

  return {
    async undoEdit() {
      if (releaseQueue()) {
        await storeQueue(session, removeOps(session.record, opIds));
      }
    },
    confirmEdit() {
      if (releaseQueue()) {
        coalesceLastOp(session).catch((error: unknown) => session.reportFailure(error));
      }
    },
  };
}

function createPendingOps({ record, form }: FormSession, edit: FormEdit): PendingOp[] {
  if (!record.hasContent) {
    throw new Error(`localId ${record.localId} cannot be edited before its content is fetched`);
  }
  return edit(form).map((op) => createPendingOp(op, Date.now()));
}

async function enqueueOps(session: FormSession, newOps: readonly PendingOp[]): Promise<void> {
  if (newOps.length === 0) {
    return;
  }
  const record = appendOps(session.record, newOps, session.undoableOpIds);
  const hasSameBase = record.baseForm === session.record.baseForm;
  await storeQueue(
    session,
    { ...record, lastEditedAt: Date.now() },
    hasSameBase ? applyPendingOps(session.form, newOps) : undefined,
  );
}

/**
 * Removing a conflict's last op adopts the remote form. That waits for a refresh hold too, or the
 * next keystroke in an open draft would overwrite a change that the user has not seen.
 */
function storeQueue(session: FormSession, record: FormRecord, form?: Form): Promise<void> {
  const { baseForm } = session.record;
  const isDeferred = record.baseForm !== baseForm && session.deferRefreshIfHeld();
  return session.setRecord(
    isDeferred ? { ...record, baseForm, driveModifiedTime: null } : record,
    form,
  );
}

function removeOps(record: FormRecord, opIds: readonly string[]): FormRecord {
  return opIds.reduceRight((result, opId) => removeOp(result, opId).record, record);
}

/** An op is not coalesced while it can be undone, so "add, then delete" cancels out only here. */
function coalesceLastOp(session: FormSession): Promise<void> {
  const { record, undoableOpIds } = session;
  const shortenedRecord = { ...record, pendingOps: record.pendingOps.slice(0, -1) };
  const lastOps = record.pendingOps.slice(-1);
  return storeQueue(session, appendOps(shortenedRecord, lastOps, undoableOpIds));
}

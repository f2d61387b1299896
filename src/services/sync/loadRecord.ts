import { findFormRecord, updateFormRecord } from '../../db/formsRepository';
import type { Form } from '../../domain/forms/types';
import { isSameValue } from '../../domain/ops/fieldChanges';
import { applyPendingOps, type FormRecord, summarizeRecord } from '../../domain/ops/formRecord';
import { repairOps } from '../../domain/ops/repairOps';
import { ApiError } from '../../lib/api/ApiError';
import type { AccountDependencies } from '../accountDependencies';

export interface LoadedRecord {
  record: FormRecord;
  form: Form;
  droppedOpCount: number;
}

/** Reads a form from SQLite and repairs its queue, which another app version may have written. */
export async function loadRecord(
  { database, accountSub }: AccountDependencies,
  localId: string,
): Promise<LoadedRecord> {
  const storedRecord = await database.runQuery((connection) =>
    findFormRecord(connection, accountSub, localId),
  );
  if (!storedRecord) {
    throw new ApiError('not_found', `localId ${localId} is not stored for this account`);
  }

  const { pendingOps, droppedOps } = repairOps(storedRecord.pendingOps, storedRecord.baseForm);
  const record = { ...storedRecord, pendingOps };
  const form = applyPendingOps(record.baseForm, pendingOps);
  if (!isSameValue(pendingOps, storedRecord.pendingOps)) {
    await database.runTransaction((connection) =>
      updateFormRecord(connection, storedRecord, record, summarizeRecord(record, form)),
    );
  }
  return { record, form, droppedOpCount: droppedOps.length };
}

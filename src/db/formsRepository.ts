import { omit } from 'es-toolkit';

import type { FormRecord, FormSummary } from '../domain/ops/formRecord';
import type { SqlConnection } from './database';
import { deleteReleasedImages } from './pendingImagesRepository';
import { listPendingOps, updatePendingOps } from './pendingOpsRepository';

interface RecordRow {
  metadata_json: string;
  base_form_json: string;
  remote_form_json: string;
}

export async function listFormSummaries(
  connection: SqlConnection,
  accountSub: string,
): Promise<FormSummary[]> {
  const rows = await connection.getAllAsync<{ summary_json: string }>(
    'SELECT summary_json FROM forms WHERE account_sub = ?',
    [accountSub],
  );
  return rows.map((row): FormSummary => JSON.parse(row.summary_json));
}

export async function findFormRecord(
  connection: SqlConnection,
  accountSub: string,
  localId: string,
): Promise<FormRecord | null> {
  const [row] = await connection.getAllAsync<RecordRow>(
    `SELECT metadata_json, base_form_json, remote_form_json
     FROM forms JOIN form_contents USING (local_id)
     WHERE account_sub = ? AND local_id = ?`,
    [accountSub, localId],
  );
  if (!row) {
    return null;
  }
  return {
    ...JSON.parse(row.metadata_json),
    baseForm: JSON.parse(row.base_form_json),
    remoteForm: JSON.parse(row.remote_form_json),
    pendingOps: await listPendingOps(connection, localId),
  };
}

export async function insertFormRecord(
  connection: SqlConnection,
  accountSub: string,
  record: FormRecord,
  summary: FormSummary,
): Promise<void> {
  const { localId } = record;
  await connection.runAsync(
    `INSERT INTO forms (local_id, account_sub, form_id, summary_json, metadata_json)
     VALUES (?, ?, ?, ?, ?)`,
    [localId, accountSub, record.formId, JSON.stringify(summary), serializeMetadata(record)],
  );
  await writeContents(connection, record);
  await updatePendingOps(connection, localId, [], record.pendingOps);
}

/** Writes the form JSON and the ops only where `record` differs from `storedRecord`. */
export async function updateFormRecord(
  connection: SqlConnection,
  storedRecord: FormRecord,
  record: FormRecord,
  summary: FormSummary,
): Promise<void> {
  const { localId } = record;
  await connection.runAsync(
    'UPDATE forms SET form_id = ?, summary_json = ?, metadata_json = ? WHERE local_id = ?',
    [record.formId, JSON.stringify(summary), serializeMetadata(record), localId],
  );
  if (record.baseForm !== storedRecord.baseForm || record.remoteForm !== storedRecord.remoteForm) {
    await writeContents(connection, record);
  }
  await updatePendingOps(connection, localId, storedRecord.pendingOps, record.pendingOps);
  await deleteReleasedImages(connection, localId);
}

export async function deleteFormRecord(
  connection: SqlConnection,
  accountSub: string,
  localId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM forms WHERE account_sub = ? AND local_id = ?', [
    accountSub,
    localId,
  ]);
}

async function writeContents(connection: SqlConnection, record: FormRecord): Promise<void> {
  await connection.runAsync(
    'REPLACE INTO form_contents (local_id, base_form_json, remote_form_json) VALUES (?, ?, ?)',
    [record.localId, JSON.stringify(record.baseForm), JSON.stringify(record.remoteForm)],
  );
}

function serializeMetadata(record: FormRecord): string {
  return JSON.stringify(omit(record, ['baseForm', 'remoteForm', 'pendingOps']));
}

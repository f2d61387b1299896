import type { PendingOp, RejectionCode } from '../domain/ops/types';
import type { SqlConnection } from './database';

interface PendingOpRow {
  op_id: string;
  op_json: string;
  created_at: number;
  error_code: RejectionCode | null;
}

export async function listPendingOps(
  connection: SqlConnection,
  localId: string,
): Promise<PendingOp[]> {
  const rows = await connection.getAllAsync<PendingOpRow>(
    `SELECT op_id, op_json, created_at, error_code FROM pending_ops
     WHERE local_id = ? ORDER BY queue_index`,
    [localId],
  );
  return rows.map((row) => ({
    opId: row.op_id,
    op: JSON.parse(row.op_json),
    createdAt: row.created_at,
    errorCode: row.error_code,
  }));
}

/** Writes only the rows at which `pendingOps` differs from `storedOps`. */
export async function updatePendingOps(
  connection: SqlConnection,
  localId: string,
  storedOps: readonly PendingOp[],
  pendingOps: readonly PendingOp[],
): Promise<void> {
  for (const [index, pendingOp] of pendingOps.entries()) {
    if (pendingOp !== storedOps[index]) {
      const { opId, op, createdAt, errorCode } = pendingOp;
      await connection.runAsync(
        `REPLACE INTO pending_ops (local_id, queue_index, op_id, op_json, created_at, error_code)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [localId, index, opId, JSON.stringify(op), createdAt, errorCode],
      );
    }
  }
  if (storedOps.length > pendingOps.length) {
    await connection.runAsync('DELETE FROM pending_ops WHERE local_id = ? AND queue_index >= ?', [
      localId,
      pendingOps.length,
    ]);
  }
}

import type { SqlConnection } from './database';

const IS_REFERENCED_SQL = `(
  EXISTS (SELECT 1 FROM pending_ops
          WHERE local_id = pending_images.local_id AND instr(op_json, local_uri))
  OR EXISTS (SELECT 1 FROM form_contents
             WHERE local_id = pending_images.local_id AND instr(base_form_json, local_uri))
)`;

export interface PendingImage {
  localUri: string;
  base64: string;
}

export async function insertImage(
  connection: SqlConnection,
  localId: string,
  { localUri, base64 }: PendingImage,
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO pending_images (local_uri, local_id, base64) VALUES (?, ?, ?)',
    [localUri, localId, base64],
  );
}

export async function findImageBytes(
  connection: SqlConnection,
  localUri: string,
): Promise<string | null> {
  const [row] = await connection.getAllAsync<{ base64: string }>(
    'SELECT base64 FROM pending_images WHERE local_uri = ?',
    [localUri],
  );
  return row?.base64 ?? null;
}

/**
 * Deletes the images that the form referenced and no longer does. An image is saved before the edit
 * that references it, so one that was never referenced stays.
 */
export async function deleteReleasedImages(
  connection: SqlConnection,
  localId: string,
): Promise<void> {
  await connection.runAsync(
    `DELETE FROM pending_images WHERE local_id = ? AND was_referenced AND NOT ${IS_REFERENCED_SQL}`,
    [localId],
  );
  await connection.runAsync(
    `UPDATE pending_images SET was_referenced = 1
     WHERE local_id = ? AND NOT was_referenced AND ${IS_REFERENCED_SQL}`,
    [localId],
  );
}

/** For launch, when no edit is waiting to reference a saved image. */
export async function deleteNeverReferencedImages(connection: SqlConnection): Promise<void> {
  await connection.runAsync(
    `DELETE FROM pending_images WHERE NOT was_referenced AND NOT ${IS_REFERENCED_SQL}`,
    [],
  );
}

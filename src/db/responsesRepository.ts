import type { CompactResponse } from '../domain/responses/compactResponse';
import type { SqlConnection } from './database';

const PAGE_SIZE = 500;

/** The next responses in `responseId` order; empty after the last one. */
export async function selectResponsePage(
  connection: SqlConnection,
  localId: string,
  afterResponseId: string,
): Promise<CompactResponse[]> {
  const rows = await connection.getAllAsync<{ responseJson: string }>(
    `SELECT response_json AS responseJson FROM responses
     WHERE local_id = ? AND response_id > ? ORDER BY response_id LIMIT ?`,
    [localId, afterResponseId, PAGE_SIZE],
  );
  return rows.map(({ responseJson }) => JSON.parse(responseJson));
}

/** One statement for any number of responses. Writes nothing if the form was removed. */
export async function replaceResponses(
  connection: SqlConnection,
  localId: string,
  responses: readonly CompactResponse[],
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO responses (local_id, response_id, response_json)
     SELECT local_id, value ->> 'responseId', value FROM forms, json_each(?) WHERE local_id = ?`,
    [JSON.stringify(responses), localId],
  );
}

export async function deleteResponses(
  connection: SqlConnection,
  localId: string,
  responseIds: readonly string[],
): Promise<void> {
  await connection.runAsync(
    'DELETE FROM responses WHERE local_id = ? AND response_id IN (SELECT value FROM json_each(?))',
    [localId, JSON.stringify(responseIds)],
  );
}

export async function selectResponseCursor(
  connection: SqlConnection,
  localId: string,
): Promise<number | null> {
  const [row] = await connection.getAllAsync<{ cursor: number }>(
    'SELECT submitted_since AS cursor FROM response_cursors WHERE local_id = ?',
    [localId],
  );
  return row?.cursor ?? null;
}

/** Writes nothing if the form was removed. */
export async function replaceResponseCursor(
  connection: SqlConnection,
  localId: string,
  cursor: number,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO response_cursors (local_id, submitted_since)
     SELECT local_id, ? FROM forms WHERE local_id = ?`,
    [cursor, localId],
  );
}

/** Deletes the cursors too. */
export async function deleteAccountResponses(
  connection: SqlConnection,
  accountSub: string,
): Promise<void> {
  const condition = 'local_id IN (SELECT local_id FROM forms WHERE account_sub = ?)';
  await connection.runAsync(`DELETE FROM responses WHERE ${condition}`, [accountSub]);
  await connection.runAsync(`DELETE FROM response_cursors WHERE ${condition}`, [accountSub]);
}

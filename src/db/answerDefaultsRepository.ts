import type { AnswerDefaults } from '../domain/sharing/answerDefaults';
import type { SqlConnection } from './database';

export async function selectAnswerDefaults(
  connection: SqlConnection,
  localId: string,
): Promise<AnswerDefaults> {
  const rows = await connection.getAllAsync<{ questionId: string; value: string }>(
    'SELECT question_id AS questionId, value FROM answer_defaults WHERE local_id = ?',
    [localId],
  );
  return Object.fromEntries(rows.map(({ questionId, value }) => [questionId, value]));
}

/** A `value` of `null` deletes the default. */
export async function replaceAnswerDefault(
  connection: SqlConnection,
  localId: string,
  questionId: string,
  value: string | null,
): Promise<void> {
  if (value === null) {
    await connection.runAsync(
      'DELETE FROM answer_defaults WHERE local_id = ? AND question_id = ?',
      [localId, questionId],
    );
  } else {
    await connection.runAsync(
      'REPLACE INTO answer_defaults (local_id, question_id, value) VALUES (?, ?, ?)',
      [localId, questionId, value],
    );
  }
}

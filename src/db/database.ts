import { Mutex } from 'async-mutex';

import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(callback: () => Promise<void>): Promise<void>;
}

type SqlCallback<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs callbacks one at a time, in call order, so that no query sees a partial transaction. */
export interface Database {
  runQuery<Result>(callback: SqlCallback<Result>): Promise<Result>;
  /** Rolls back and rejects with `StorageError` if `callback` or the commit fails. */
  runTransaction(callback: SqlCallback<void>): Promise<void>;
}

export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`SQLite transaction failed: ${String(cause)}`, { cause });
    this.name = 'StorageError';
  }
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await applyMigrations(connection);

  const mutex = new Mutex();
  return {
    runQuery: (callback) => mutex.runExclusive(() => callback(connection)),
    runTransaction: (callback) =>
      mutex
        .runExclusive(() => connection.withTransactionAsync(() => callback(connection)))
        .catch((error: unknown) => {
          throw new StorageError(error);
        }),
  };
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `user_version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }

  for (const [index, migrationSql] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await connection.withTransactionAsync(() =>
        connection.execAsync(`${migrationSql}; PRAGMA user_version = ${index + 1}`),
      );
    }
  }
}

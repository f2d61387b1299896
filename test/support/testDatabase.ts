import BetterSqlite3 from 'better-sqlite3';

import { openDatabase, type SqlConnection } from '../../src/db/database';

/** better-sqlite3 creates its errors outside Jest's realm, where `toThrow` does not match them. */
async function runInTestRealm<Result>(callback: () => Result) {
  try {
    return callback();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}

/** Real SQLite behind the interface that expo-sqlite satisfies on a phone. */
export function createTestConnection(): SqlConnection & { close(): void } {
  const sqlite = new BetterSqlite3(':memory:');
  return {
    execAsync: (sql) => runInTestRealm(() => void sqlite.exec(sql)),
    runAsync: (sql, parameters) => runInTestRealm(() => sqlite.prepare(sql).run(parameters)),
    getAllAsync: <Row>(sql: string, parameters: unknown[]) =>
      runInTestRealm(() =>
        Array.from(sqlite.prepare<unknown[], Row>(sql).all(parameters), (row) => ({ ...row })),
      ),
    async withTransactionAsync(callback) {
      sqlite.exec('BEGIN');
      try {
        await callback();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    close: () => void sqlite.close(),
  };
}

export function openTestDatabase() {
  return openDatabase(createTestConnection());
}

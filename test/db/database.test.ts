import { openDatabase, type SqlConnection, StorageError } from '../../src/db/database';
import { MIGRATIONS } from '../../src/db/migrations';
import { createTestConnection } from '../support/testDatabase';

async function openDatabaseWithTable() {
  const connection = createTestConnection();
  const database = await openDatabase(connection);
  await connection.execAsync('CREATE TABLE samples (value TEXT)');
  return { connection, database };
}

async function insertSample(connection: SqlConnection, value: string) {
  await connection.runAsync('INSERT INTO samples VALUES (?)', [value]);
}

function selectSamples(connection: SqlConnection) {
  return connection.getAllAsync('SELECT value FROM samples', []);
}

async function insertThenFail(connection: SqlConnection) {
  await insertSample(connection, 'partial');
  throw new Error('disk is full');
}

it('rejects a failed transaction with StorageError', async () => {
  const { database } = await openDatabaseWithTable();

  await expect(database.runTransaction(insertThenFail)).rejects.toBeInstanceOf(StorageError);
});

it('keeps a transaction that overlaps a failing one', async () => {
  const { database } = await openDatabaseWithTable();

  await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.runTransaction((connection) => insertSample(connection, 'complete')),
  ]);

  expect(await database.runQuery(selectSamples)).toEqual([{ value: 'complete' }]);
});

it('applies only the missing migrations to an older database', async () => {
  const connection = createTestConnection();
  await connection.execAsync(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);

  await openDatabase(connection);

  expect(await connection.getAllAsync('PRAGMA user_version', [])).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('refuses a database written by a newer release', async () => {
  const connection = createTestConnection();
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(openDatabase(connection)).rejects.toThrow('user_version 999');
});

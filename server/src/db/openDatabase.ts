import SqliteConnection from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

import { MIGRATIONS_DIRECTORY } from '../migrationsDirectory';

export type Database = BetterSQLite3Database & { $client: SqliteConnection.Database };

export function openDatabase(databasePath: string): Database {
  const connection = new SqliteConnection(databasePath);
  connection.pragma('journal_mode = WAL');
  connection.pragma('foreign_keys = ON');
  // Sign-out does not revoke the refresh token, so its ciphertext must not stay in a free page.
  connection.pragma('secure_delete = ON');
  const database = drizzle(connection);
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  return database;
}

import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const sessions = sqliteTable('sessions', {
  sessionId: text('session_id').primaryKey(),
  tokenHash: text('token_hash').notNull().unique(),
  encryptedRefreshToken: text('encrypted_refresh_token').notNull(),
  userSub: text('user_sub').notNull(),
  displayName: text('display_name').notNull(),
  scopes: text('scopes', { mode: 'json' }).$type<string[]>().notNull(),
  expiresAt: integer('expires_at', { mode: 'timestamp_ms' }).notNull(),
});

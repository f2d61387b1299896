import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { sessions } from '../../sessions/sessionTable';
import type { ArrivalCursor } from './arrivalCursor';

/** Times are epoch milliseconds. An account's registrations of one form share one watch. */
export const pushRegistrations = sqliteTable(
  'push_registrations',
  {
    registrationId: text('registration_id').primaryKey(),
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.sessionId, { onDelete: 'cascade' }),
    userSub: text('user_sub').notNull(),
    installationId: text('installation_id').notNull(),
    formId: text('form_id').notNull(),
    watchId: text('watch_id'),
    watchExpiresAt: integer('watch_expires_at'),
    lastCount: integer('last_count').notNull(),
    receivedCount: integer('received_count').notNull(),
    arrivalCursor: text('arrival_cursor', { mode: 'json' }).$type<ArrivalCursor>().notNull(),
    checkedAt: integer('checked_at').notNull(),
  },
  (table) => [
    uniqueIndex('push_registrations_form').on(table.formId, table.userSub, table.installationId),
    index('push_registrations_installation').on(table.userSub, table.installationId),
    index('push_registrations_session').on(table.sessionId),
  ],
);

export type RegistrationRow = typeof pushRegistrations.$inferSelect;

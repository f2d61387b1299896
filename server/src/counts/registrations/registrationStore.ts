import { randomUUID } from 'node:crypto';

import { and, count, eq, isNull, lte, min, or, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/openDatabase';
import { sessions } from '../../sessions/sessionTable';
import type { ResponseListing } from '../checks/responseLister';
import type { FormKey, SessionForm } from '../formKey';
import type { Watch } from '../formsGateway';
import { advanceCursor, INITIAL_CURSOR } from './arrivalCursor';
import { pushRegistrations as table, type RegistrationRow } from './registrationTable';

function buildFormCondition({
  userSub,
  formId,
}: Record<keyof FormKey, string | Placeholder>): SQL | undefined {
  return and(eq(table.formId, formId), eq(table.userSub, userSub));
}

export class RegistrationStore {
  private readonly formQuery: { all(values: Record<keyof FormKey, string>): RegistrationRow[] };

  constructor(private readonly database: Database) {
    // Prepared once, because startup runs it for every registered form.
    const placeholders = { userSub: sql.placeholder('userSub'), formId: sql.placeholder('formId') };
    this.formQuery = database
      .select()
      .from(table)
      .where(buildFormCondition(placeholders))
      .prepare();
  }

  /** A new row counts arrivals after `baseline`. An existing row only moves to the session. */
  saveRegistration(
    form: SessionForm,
    installationId: string,
    baseline: ResponseListing,
  ): RegistrationRow {
    return this.database
      .insert(table)
      .values({
        ...form,
        registrationId: randomUUID(),
        installationId,
        lastCount: baseline.responses.length,
        receivedCount: 0,
        arrivalCursor: advanceCursor(INITIAL_CURSOR, baseline.responses).cursor,
        checkedAt: baseline.checkedAt,
      })
      .onConflictDoUpdate({
        target: [table.formId, table.userSub, table.installationId],
        set: { sessionId: form.sessionId },
      })
      .returning()
      .get();
  }

  /** One statement writes a row's count and cursor, so a restart cannot lose or repeat arrivals. */
  saveListing(form: FormKey, { responses, checkedAt }: ResponseListing): void {
    for (const row of this.listByForm(form)) {
      const { cursor, arrivalCount } = advanceCursor(row.arrivalCursor, responses);
      const receivedCount = row.receivedCount + arrivalCount;
      this.database
        .update(table)
        .set({ lastCount: responses.length, receivedCount, arrivalCursor: cursor, checkedAt })
        .where(eq(table.registrationId, row.registrationId))
        .run();
    }
  }

  saveWatch(form: FormKey, watch: Watch): void {
    this.database
      .update(table)
      .set({ watchId: watch.id, watchExpiresAt: watch.expireTime })
      .where(buildFormCondition(form))
      .run();
  }

  hasSession(sessionId: string): boolean {
    const condition = eq(sessions.sessionId, sessionId);
    return this.database.select().from(sessions).where(condition).get() !== undefined;
  }

  countByUser(userSub: string): number {
    const query = this.database.select({ rowCount: count() }).from(table);
    return query.where(eq(table.userSub, userSub)).get()?.rowCount ?? 0;
  }

  /** Least recently checked first. */
  listFormKeys(): FormKey[] {
    return this.database
      .select({ userSub: table.userSub, formId: table.formId })
      .from(table)
      .groupBy(table.formId, table.userSub)
      .orderBy(min(table.checkedAt))
      .all();
  }

  listByForm(form: FormKey): RegistrationRow[] {
    return this.formQuery.all(form);
  }

  /** The rows of all accounts. */
  listByFormId(formId: string): RegistrationRow[] {
    return this.selectRows(eq(table.formId, formId));
  }

  listByInstallation(userSub: string, installationId: string): RegistrationRow[] {
    return this.selectRows(
      and(eq(table.userSub, userSub), eq(table.installationId, installationId)),
    );
  }

  /** The rows with no watch that lasts beyond `time`. */
  listUnwatchedAfter(time: number): RegistrationRow[] {
    return this.selectRows(or(isNull(table.watchExpiresAt), lte(table.watchExpiresAt, time)));
  }

  deleteById(userSub: string, registrationId: string): RegistrationRow[] {
    return this.deleteRows(
      and(eq(table.userSub, userSub), eq(table.registrationId, registrationId)),
    );
  }

  deleteBySession(sessionId: string): RegistrationRow[] {
    return this.deleteRows(eq(table.sessionId, sessionId));
  }

  private selectRows(condition: SQL | undefined): RegistrationRow[] {
    return this.database.select().from(table).where(condition).all();
  }

  private deleteRows(condition: SQL | undefined): RegistrationRow[] {
    return this.database.delete(table).where(condition).returning().all();
  }
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findFormRecord, listFormSummaries } from '../../../src/db/formsRepository';
import { MIGRATIONS } from '../../../src/db/migrations';
import { createFormRecord } from '../../../src/domain/ops/formRecord';
import { FakeFormsServer } from '../../support/fakeFormsApi';
import { buildForm } from '../../support/formBuilders';
import { buildLetterItems, listTitles } from '../../support/formEdits';
import { createFormsHarness, type FormsHarness } from '../../support/formsHarness';
import { createTestConnection } from '../../support/testDatabase';

// Ops, records and summaries are stored as JSON, so renaming one of their fields needs a migration.

const RELEASE_MIGRATION_COUNT = 5;
const RELEASE_ROWS_SQL = readFileSync(join(__dirname, 'release-1.0.sql'), 'utf8');

let harness: FormsHarness;

beforeEach(async () => {
  jest.useFakeTimers();
  const server = new FakeFormsServer();
  // The stored unconfirmed batch, which sets the description, has committed.
  const info = { title: 'Field trip', description: 'Bring lunch' };
  const formId = server.importForm(buildForm({ info, items: buildLetterItems('ABC') }));

  const connection = createTestConnection();
  await connection.execAsync(MIGRATIONS.slice(0, RELEASE_MIGRATION_COUNT).join(';'));
  await connection.execAsync(`PRAGMA user_version = ${RELEASE_MIGRATION_COUNT}`);
  await connection.execAsync(RELEASE_ROWS_SQL.replaceAll('FORM_ID', formId));
  harness = await createFormsHarness({ server, connection, isOnline: false });
});

it('lists the forms that release 1.0 stored, with the summaries that it computes today', async () => {
  const storedSummaries = await listFormSummaries(harness.connection, 'account-1');

  await Promise.all(storedSummaries.map(({ localId }) => harness.forms.loadForm(localId)));

  expect(storedSummaries).toHaveLength(2);
  expect(harness.forms.listStore.getState().summaries).toEqual(
    expect.arrayContaining(storedSummaries),
  );
});

it('reads every field of a record that release 1.0 stored', async () => {
  const { localId } = harness.forms.listStore.getState().summaries[0]!;

  const record = await findFormRecord(harness.connection, 'account-1', localId);

  expect(Object.keys(record!).sort()).toEqual(Object.keys(createFormRecord('', '', 0)).sort());
});

it('syncs the ops, photo, unconfirmed batch and uncreated form that release 1.0 stored', async () => {
  harness.setOnline(true);
  await jest.runAllTimersAsync();

  const [editedForm, createdForm] = harness.server.formIds.map((id) => harness.server.getForm(id));
  expect(listTitles(editedForm!)).toEqual(['Diagram', 'C', 'Name']);
  expect(editedForm?.settings?.quizSettings?.isQuiz).toBe(true);
  expect(editedForm?.items[0]?.imageItem?.image.contentUri).toContain('photo');
  expect(createdForm).toMatchObject({ info: { title: 'Made offline' }, items: [{ title: 'D' }] });
});

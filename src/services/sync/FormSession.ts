import { Mutex } from 'async-mutex';
import { once } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { StorageError } from '../../db/database';
import { updateFormRecord } from '../../db/formsRepository';
import type { Form } from '../../domain/forms/types';
import {
  applyPendingOps,
  createFormRecord,
  type FormRecord,
  type FormSummary,
  summarizeRecord,
} from '../../domain/ops/formRecord';
import { reuseItems } from '../../domain/ops/reuseItems';
import type { FormsApi } from '../../lib/api/formsApi';
import { getErrorCode } from '../../lib/getErrorCode';
import type { AccountDependencies } from '../accountDependencies';
import { canReachServer } from '../connectionStore';
import type { FormState } from '../forms/types';
import { buildFormState, INITIAL_STATUS, type SessionStatus } from './buildFormState';
import { loadRecord } from './loadRecord';
import { OptimisticValue } from './OptimisticValue';
import { SyncStoppedError } from './syncErrors';

export interface SyncDependencies extends AccountDependencies {
  formsApi: FormsApi;
}

interface Snapshot {
  record: FormRecord;
  /** The displayed form. */
  form: Form;
}

/** One form in memory. Every change goes through `setRecord`, which publishes and stores it. */
export class FormSession {
  readonly store: StoreApi<FormState>;
  readonly dependencies: SyncDependencies;
  /** Held by everything that calls the server for this form or rewrites its sent ops. */
  readonly lock = new Mutex();
  /** Ops for which Undo is on offer. Nothing is sent while there are any. */
  readonly undoableOpIds = new Set<string>();
  isLoaded = false;
  isStopped = false;

  private snapshot: OptimisticValue<Snapshot>;
  private refreshHoldCount = 0;
  private isRefreshDeferred = false;
  private status = INITIAL_STATUS;
  private readonly loadLock = new Mutex();
  private readonly onSummaryChange: (summary: FormSummary) => void;

  constructor(
    localId: string,
    dependencies: SyncDependencies,
    onSummaryChange: (summary: FormSummary) => void,
  ) {
    const record = { ...createFormRecord(localId, '', 0), hasContent: false };
    this.dependencies = dependencies;
    this.onSummaryChange = onSummaryChange;
    this.snapshot = this.createSnapshot({ record, form: record.baseForm });
    this.store = createStore(() => buildFormState(record, record.baseForm, INITIAL_STATUS));
  }

  get record(): FormRecord {
    return this.snapshot.value.record;
  }

  get form(): Form {
    return this.snapshot.value.form;
  }

  /** Throws once stopped, because the API client may by then hold another account's token. */
  get api(): FormsApi {
    this.assertRunning();
    return this.dependencies.formsApi;
  }

  get canReachServer(): boolean {
    return !this.isStopped && canReachServer(this.dependencies.connectionStore.getState());
  }

  /** Reads the record from SQLite once. A failed read is repeated by the next call. */
  ensureLoaded(): Promise<void> {
    return this.loadLock.runExclusive(async () => {
      if (this.isLoaded) {
        return;
      }
      this.assertRunning();
      try {
        const { droppedOpCount, ...snapshot } = await loadRecord(
          this.dependencies,
          this.record.localId,
        );
        this.snapshot = this.createSnapshot(snapshot);
        this.isLoaded = true;
        this.setStatus({ droppedOpCount, loadErrorCode: null, hasStorageError: false });
      } catch (error) {
        this.setStatus({ loadErrorCode: getErrorCode(error) });
        throw error;
      }
    });
  }

  /** `form` saves replaying the queue when the caller already has the displayed form. */
  async setRecord(record: FormRecord, form: Form = this.computeForm(record)): Promise<void> {
    this.assertRunning();
    await this.snapshot.setValue({ record, form });
    if (this.status.hasStorageError) {
      this.setStatus({ hasStorageError: false });
    }
  }

  updateRecord(changes: Partial<FormRecord>): Promise<void> {
    return this.setRecord({ ...this.record, ...changes });
  }

  setStatus(changes: Partial<SessionStatus>): void {
    this.status = { ...this.status, ...changes };
    this.publishState();
  }

  /** The returned function releases the hold, and calls `onRefreshDue` if one was deferred. */
  holdRefreshes(onRefreshDue: () => void): () => void {
    this.refreshHoldCount += 1;
    return once(() => {
      this.refreshHoldCount -= 1;
      if (this.refreshHoldCount === 0 && this.isRefreshDeferred) {
        this.isRefreshDeferred = false;
        onRefreshDue();
      }
    });
  }

  /** Returns whether refreshes are held. If so, one runs when the last hold is released. */
  deferRefreshIfHeld(): boolean {
    this.isRefreshDeferred = this.refreshHoldCount > 0;
    return this.isRefreshDeferred;
  }

  /** For the failure of work that no screen awaits. */
  reportFailure(error: unknown): void {
    if (error instanceof StorageError) {
      this.setStatus({ hasStorageError: true });
    }
    if (this.canReachServer) {
      this.dependencies.diagnostics.reportFailure('sync', error);
    }
  }

  private assertRunning(): void {
    if (this.isStopped) {
      throw new SyncStoppedError();
    }
  }

  private computeForm({ baseForm, pendingOps }: FormRecord): Form {
    const isUnchanged = baseForm === this.record.baseForm && pendingOps === this.record.pendingOps;
    return isUnchanged ? this.form : reuseItems(this.form, applyPendingOps(baseForm, pendingOps));
  }

  private createSnapshot(storedSnapshot: Snapshot): OptimisticValue<Snapshot> {
    return new OptimisticValue(storedSnapshot, {
      writeValue: (stored, { record, form }) =>
        this.dependencies.database.runTransaction((connection) =>
          updateFormRecord(connection, stored.record, record, summarizeRecord(record, form)),
        ),
      onChange: () => this.publishState(),
    });
  }

  private publishState(): void {
    const record: FormRecord = this.status.hasStorageError
      ? { ...this.record, errorCode: 'storage_failed' }
      : this.record;
    if (this.isLoaded && !this.isStopped) {
      this.onSummaryChange(summarizeRecord(record, this.form));
    }
    this.store.setState(buildFormState(record, this.form, this.status));
  }
}

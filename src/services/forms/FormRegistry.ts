import { once } from 'es-toolkit';

import { canReachServer, type ConnectionState } from '../connectionStore';
import { needsFlush } from '../sync/flushForm';
import { FlushScheduler } from '../sync/FlushScheduler';
import { FormSession, type SyncDependencies } from '../sync/FormSession';
import { refreshForm } from '../sync/refreshForm';
import { SyncStoppedError } from '../sync/syncErrors';
import { type FormListStore, updateSummary } from './formListStore';

interface RegistryEntry {
  session: FormSession;
  scheduler: FlushScheduler;
  /** The number of mounted screens that show the form. */
  openCount: number;
}

/** The forms in memory. Each has its own lock and scheduler, so none can hold up another. */
export class FormRegistry {
  private readonly entries = new Map<string, RegistryEntry>();
  private readonly dependencies: SyncDependencies;
  private readonly listStore: FormListStore;
  private readonly unsubscribe: () => void;
  private isStopped = false;

  constructor(dependencies: SyncDependencies, listStore: FormListStore) {
    this.dependencies = dependencies;
    this.listStore = listStore;
    this.unsubscribe = dependencies.connectionStore.subscribe((state, previousState) =>
      this.handleConnectionChange(state, previousState),
    );
  }

  /** The session may still be loading. */
  getSession(localId: string): FormSession {
    return this.getEntry(localId).session;
  }

  /** Calls `action` synchronously if the form is loaded, and schedules a flush after it. */
  async runAction<Result>(
    localId: string,
    action: (session: FormSession) => Promise<Result>,
  ): Promise<Result> {
    const { session } = this.getEntry(localId);
    if (!session.isLoaded) {
      await session.ensureLoaded();
    }
    try {
      return await action(session);
    } finally {
      this.scheduleFlush(localId);
    }
  }

  scheduleFlush(localId: string): void {
    this.getEntry(localId).scheduler.scheduleFlush();
  }

  /** Never rejects: a failure is reported in the form's state. */
  async restartFlush(localId: string): Promise<void> {
    const { session, scheduler } = this.getEntry(localId);
    await session.ensureLoaded().then(
      () => scheduler.restartFlush(),
      (error: unknown) => session.reportFailure(error),
    );
  }

  restartAllFlushes(): void {
    for (const summary of this.listStore.getState().summaries) {
      if (summary.formId === null || summary.pendingOpCount > 0 || summary.isRenamePending) {
        void this.restartFlush(summary.localId);
      }
    }
  }

  /** With nothing to send it refreshes instead, so that a stale error can always be cleared. */
  async syncNow(localId: string): Promise<void> {
    const hasUnsentWork = needsFlush(this.getSession(localId));
    await this.restartFlush(localId);
    if (!hasUnsentWork) {
      await this.tryRefresh(localId);
    }
  }

  /** Never rejects: a failure is reported in the form's state. */
  async tryRefresh(localId: string): Promise<void> {
    await this.runAction(localId, refreshForm).catch((error: unknown) =>
      this.getSession(localId).reportFailure(error),
    );
  }

  openForm(localId: string): () => void {
    const entry = this.getEntry(localId);
    entry.openCount += 1;
    void this.tryRefresh(localId);
    return once(() => {
      entry.openCount -= 1;
    });
  }

  assertRunning(): void {
    if (this.isStopped) {
      throw new SyncStoppedError();
    }
  }

  /** The entry stays, so that a screen that is still mounted keeps its store. */
  stopForm(localId: string): void {
    const entry = this.entries.get(localId);
    if (entry) {
      entry.session.isStopped = true;
      entry.scheduler.cancelTimer();
    }
  }

  stopAllForms(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.entries.forEach((_entry, localId) => this.stopForm(localId));
  }

  private getEntry(localId: string): RegistryEntry {
    let entry = this.entries.get(localId);
    if (!entry) {
      const session = new FormSession(localId, this.dependencies, (summary) =>
        updateSummary(this.listStore, summary),
      );
      session.isStopped = this.isStopped;
      session.ensureLoaded().catch((error: unknown) => session.reportFailure(error));
      entry = { session, scheduler: new FlushScheduler(session), openCount: 0 };
      this.entries.set(localId, entry);
    }
    return entry;
  }

  private handleConnectionChange(state: ConnectionState, previousState: ConnectionState): void {
    if (!canReachServer(state)) {
      this.entries.forEach(({ scheduler }) => scheduler.cancelTimer());
      return;
    }
    if (canReachServer(previousState) && state.isForeground === previousState.isForeground) {
      return;
    }
    // Leaving the app flushes too, because the system suspends the debounce timer.
    this.restartAllFlushes();
    this.entries.forEach(({ openCount }, localId) => {
      if (openCount > 0 && state.isForeground) {
        void this.tryRefresh(localId);
      }
    });
  }
}

import { noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import { deleteAccountResponses } from '../../db/responsesRepository';
import type { FormCount } from '../../domain/alerts/formCount';
import type { DownloadScope } from './downloadResponses';
import { DownloadScheduler } from './DownloadScheduler';
import { FormResponses, type FormResponsesDependencies } from './FormResponses';
import type { ResponsesState } from './responsesState';

export interface ResponsesService {
  getStore(localId: string): StoreApi<ResponsesState>;
  /** Fills the store from SQLite until the result is called. Only an open form is downloaded. */
  openResponses(localId: string): () => void;
  /** Downloads `initialScope`, then whatever `reportCount` reveals, until the result is called. */
  watchResponses(localId: string, initialScope: DownloadScope): () => void;
  reportCount(localId: string, count: FormCount): void;
  /** Downloads every response. Rejects with `ApiError` or `StorageError`. */
  refreshResponses(localId: string): Promise<void>;
  /** For sign-out: stops all downloads and deletes the account's cached responses. */
  close(): Promise<void>;
}

interface FormEntry {
  formResponses: FormResponses;
  scheduler: DownloadScheduler;
}

export function createResponsesService(
  dependencies: FormResponsesDependencies & { accountSub: string },
): ResponsesService {
  const { accountSub, database } = dependencies;
  const entriesByLocalId = new Map<string, FormEntry>();
  let isClosed = false;

  function getEntry(localId: string): FormEntry {
    let entry = entriesByLocalId.get(localId);
    if (!entry) {
      const formResponses = new FormResponses(dependencies, localId);
      entry = { formResponses, scheduler: new DownloadScheduler(formResponses) };
      entriesByLocalId.set(localId, entry);
    }
    return entry;
  }

  return {
    getStore: (localId) => getEntry(localId).formResponses.store,
    openResponses: (localId) => (isClosed ? noop : getEntry(localId).formResponses.open()),
    watchResponses: (localId, initialScope) => getEntry(localId).scheduler.watch(initialScope),
    reportCount: (localId, count) => getEntry(localId).scheduler.reportCount(count),
    refreshResponses: (localId) => getEntry(localId).formResponses.download('all'),
    async close() {
      isClosed = true;
      entriesByLocalId.forEach(({ formResponses }) => formResponses.close());
      // Transactions run in call order, so this one follows any write that has already started.
      await database.runTransaction((connection) => deleteAccountResponses(connection, accountSub));
    },
  };
}

import { memoize, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteAccountResponses } from '../../db/responsesRepository';
import type { FormCount } from '../../domain/alerts/formCount';
import type { DownloadScope } from './downloadResponses';
import { DownloadScheduler } from './DownloadScheduler';
import { FormResponses, type FormResponsesDependencies } from './FormResponses';
import { CLOSED_STATE, type ResponsesState } from './responsesState';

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

/** Exists while at least one screen shows the form's responses. */
interface OpenForm {
  screenCount: number;
  responses: FormResponses;
  scheduler: DownloadScheduler;
}

export function createResponsesService(
  dependencies: FormResponsesDependencies & { accountSub: string },
): ResponsesService {
  const { accountSub, database } = dependencies;
  const getStore = memoize((_localId: string) => createStore(() => CLOSED_STATE));
  const openForms = new Map<string, OpenForm>();
  let isClosed = false;

  function createOpenForm(localId: string): OpenForm {
    const responses = new FormResponses(dependencies, localId, getStore(localId));
    responses.open();
    return { screenCount: 0, responses, scheduler: new DownloadScheduler(responses) };
  }

  function openResponses(localId: string): () => void {
    const openForm = openForms.get(localId) ?? createOpenForm(localId);
    openForms.set(localId, openForm);
    openForm.screenCount += 1;
    return () => {
      openForm.screenCount -= 1;
      if (openForm.screenCount === 0) {
        openForm.responses.close();
        openForms.delete(localId);
      }
    };
  }

  return {
    getStore,
    openResponses: (localId) => (isClosed ? noop : openResponses(localId)),
    watchResponses: (localId, initialScope) =>
      openForms.get(localId)?.scheduler.watchCount(initialScope) ?? noop,
    reportCount: (localId, count) => openForms.get(localId)?.scheduler.reportCount(count),
    refreshResponses: async (localId) => openForms.get(localId)?.responses.download('all'),
    async close() {
      isClosed = true;
      openForms.forEach(({ responses }) => responses.close());
      // Transactions run in call order, so this one follows any write that has already started.
      await database.runTransaction((connection) => deleteAccountResponses(connection, accountSub));
    },
  };
}

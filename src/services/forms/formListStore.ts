import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FormListState, FormSummary } from './types';

export type FormListStore = StoreApi<FormListState>;

export function createFormListStore(summaries: readonly FormSummary[]): FormListStore {
  return createStore<FormListState>(() => ({ summaries: sortByLastEdit(summaries) }));
}

export function addSummaries(store: FormListStore, newSummaries: readonly FormSummary[]): void {
  store.setState(({ summaries }) => ({
    summaries: sortByLastEdit([...newSummaries, ...summaries]),
  }));
}

export function updateSummary(store: FormListStore, newSummary: FormSummary): void {
  const { summaries } = store.getState();
  const oldSummary = summaries.find(({ localId }) => localId === newSummary.localId);
  if (oldSummary && !isEqual(oldSummary, newSummary)) {
    const updatedSummaries = summaries.map((summary) =>
      summary === oldSummary ? newSummary : summary,
    );
    store.setState({ summaries: sortByLastEdit(updatedSummaries) });
  }
}

export function removeSummary(store: FormListStore, localId: string): void {
  store.setState(({ summaries }) => ({
    summaries: summaries.filter((summary) => summary.localId !== localId),
  }));
}

function sortByLastEdit(summaries: readonly FormSummary[]): FormSummary[] {
  return [...summaries].sort((left, right) => right.lastEditedAt - left.lastEditedAt);
}

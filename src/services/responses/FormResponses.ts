import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '../../db/database';
import type { CompactResponse } from '../../domain/responses/compactResponse';
import { listResponseQuestions } from '../../domain/responses/responseQuestions';
import type { ApiClient } from '../../lib/api/apiClient';
import { getErrorCode } from '../../lib/getErrorCode';
import type { FormsService } from '../forms/types';
import { downloadResponses, type DownloadScope } from './downloadResponses';
import { ResponseCache } from './ResponseCache';
import { CLOSED_STATE, type ResponsesState } from './responsesState';

export interface FormResponsesDependencies {
  database: Database;
  apiClient: ApiClient;
  forms: Pick<FormsService, 'loadForm' | 'refreshForm'>;
}

/** Fills `store` with one form's responses, from SQLite and from the server, until it is closed. */
export class FormResponses {
  private readonly abortController = new AbortController();
  private readonly lock = new Mutex();
  /** Answered questions that the form lacked, and that it has been fetched again for. */
  private readonly checkedQuestionIds = new Set<string>();
  private cache: ResponseCache | null = null;
  private fullDownload: Promise<void> | null = null;

  constructor(
    private readonly dependencies: FormResponsesDependencies,
    private readonly localId: string,
    readonly store: StoreApi<ResponsesState>,
  ) {}

  /** Loads the cached responses. After a failure, the next download loads them first. */
  open(): void {
    this.lock
      .runExclusive(() => this.loadCache())
      .catch((error: unknown) => this.setState({ errorCode: getErrorCode(error) }));
  }

  /** Empties `store`, and stops a running download before its next write. */
  close(): void {
    this.setState(CLOSED_STATE);
    this.abortController.abort();
  }

  /** Downloads run one at a time, and a request for `all` joins one that is under way. */
  download(scope: DownloadScope): Promise<void> {
    if (scope === 'new') {
      return this.lock.runExclusive(() => this.runDownload(scope));
    }
    this.fullDownload ??= this.lock
      .runExclusive(() => this.runDownload(scope))
      .finally(() => {
        this.fullDownload = null;
      });
    return this.fullDownload;
  }

  private async runDownload(scope: DownloadScope): Promise<void> {
    const { apiClient, forms } = this.dependencies;
    const { signal } = this.abortController;
    try {
      const cache = await this.loadCache();
      const { formId } = await forms.loadForm(this.localId);
      if (formId === null) {
        return;
      }
      this.setState({ isUpToDate: false });
      const onProgress = (): void => this.setState({ responses: cache.responses, errorCode: null });
      await downloadResponses({ apiClient, formId, cache, scope, signal, onProgress });
      const { responses } = cache;
      this.setState({ responses, isComplete: true, isUpToDate: true, errorCode: null });
      await this.refreshFormIfOutdated(responses);
    } catch (error) {
      // Nobody waits for the result of an aborted download.
      if (!signal.aborted) {
        this.setState({ errorCode: getErrorCode(error) });
        throw error;
      }
    }
  }

  /** A question that a co-editor has just added would otherwise be reported as deleted. */
  private async refreshFormIfOutdated(responses: readonly CompactResponse[]): Promise<void> {
    const { forms } = this.dependencies;
    const { baseForm } = await forms.loadForm(this.localId);
    const unknownQuestions = listResponseQuestions(baseForm, responses).filter(
      ({ type, questionId }) => type === 'deleted' && !this.checkedQuestionIds.has(questionId),
    );
    if (unknownQuestions.length > 0 && !this.abortController.signal.aborted) {
      await forms.refreshForm(this.localId);
      unknownQuestions.forEach(({ questionId }) => this.checkedQuestionIds.add(questionId));
    }
  }

  private async loadCache(): Promise<ResponseCache> {
    if (!this.cache) {
      this.cache = await ResponseCache.load(this.dependencies.database, this.localId);
      const { responses, cursor } = this.cache;
      this.setState({ isLoaded: true, responses, isComplete: cursor !== null });
    }
    return this.cache;
  }

  private setState(state: Partial<ResponsesState>): void {
    if (!this.abortController.signal.aborted) {
      this.store.setState(state);
    }
  }
}

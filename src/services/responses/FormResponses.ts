import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Database } from '../../db/database';
import type { FormResponse } from '../../domain/forms/types';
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

/** What is held from the first `open` call until the last screen closes. */
interface OpenPeriod {
  abortController: AbortController;
  lock: Mutex;
  cache: ResponseCache | null;
  fullDownload: Promise<void> | null;
  /** Answered questions that the form lacked, and that it has been fetched again for. */
  checkedQuestionIds: Set<string>;
}

/** One form's responses. They are in memory, and are downloaded, only while a screen is open. */
export class FormResponses {
  readonly store = createStore<ResponsesState>(() => CLOSED_STATE);
  private openCount = 0;
  private period: OpenPeriod | null = null;

  constructor(
    private readonly dependencies: FormResponsesDependencies,
    private readonly localId: string,
  ) {}

  /** Loads the cached responses, and keeps them until the result is called. */
  open(): () => void {
    this.openCount += 1;
    if (this.openCount === 1) {
      this.period = {
        abortController: new AbortController(),
        lock: new Mutex(),
        cache: null,
        fullDownload: null,
        checkedQuestionIds: new Set(),
      };
      const { period } = this;
      period.lock
        .runExclusive(() => this.loadCache(period))
        .catch((error: unknown) => this.setState(period, { errorCode: getErrorCode(error) }));
    }
    return () => {
      this.openCount -= 1;
      if (this.openCount === 0) {
        this.close();
      }
    };
  }

  /** Frees the memory, and stops a running download before its next write. */
  close(): void {
    this.period?.abortController.abort();
    this.period = null;
    this.store.setState(CLOSED_STATE);
  }

  /** Downloads run one at a time, and a request for `all` joins one that is under way. */
  async download(scope: DownloadScope): Promise<void> {
    const { period } = this;
    if (!period) {
      return;
    }
    if (scope === 'new') {
      return period.lock.runExclusive(() => this.runDownload(period, scope));
    }
    period.fullDownload ??= period.lock
      .runExclusive(() => this.runDownload(period, scope))
      .finally(() => {
        period.fullDownload = null;
      });
    return period.fullDownload;
  }

  private async runDownload(period: OpenPeriod, scope: DownloadScope): Promise<void> {
    const { apiClient, forms } = this.dependencies;
    const { signal } = period.abortController;
    try {
      const cache = await this.loadCache(period);
      const { formId } = await forms.loadForm(this.localId);
      if (formId === null) {
        return;
      }
      this.setState(period, { isUpToDate: false });
      const onProgress = (): void =>
        this.setState(period, { responses: cache.responses, errorCode: null });
      await downloadResponses({ apiClient, formId, cache, scope, signal, onProgress });
      const { responses } = cache;
      this.setState(period, { responses, isComplete: true, isUpToDate: true, errorCode: null });
      await this.refreshFormIfOutdated(period, responses);
    } catch (error) {
      // Nobody waits for the result of an aborted download.
      if (!signal.aborted) {
        this.setState(period, { errorCode: getErrorCode(error) });
        throw error;
      }
    }
  }

  /** A question that a co-editor has just added would otherwise be reported as deleted. */
  private async refreshFormIfOutdated(
    period: OpenPeriod,
    responses: readonly FormResponse[],
  ): Promise<void> {
    const { forms } = this.dependencies;
    const { baseForm } = await forms.loadForm(this.localId);
    const unknownQuestions = listResponseQuestions(baseForm, responses).filter(
      ({ type, questionId }) => type === 'deleted' && !period.checkedQuestionIds.has(questionId),
    );
    if (unknownQuestions.length > 0 && period === this.period) {
      await forms.refreshForm(this.localId);
      unknownQuestions.forEach(({ questionId }) => period.checkedQuestionIds.add(questionId));
    }
  }

  private async loadCache(period: OpenPeriod): Promise<ResponseCache> {
    if (!period.cache) {
      period.cache = await ResponseCache.load(this.dependencies.database, this.localId);
      const { responses, cursor } = period.cache;
      this.setState(period, { isLoaded: true, responses, isComplete: cursor !== null });
    }
    return period.cache;
  }

  private setState(period: OpenPeriod, state: Partial<ResponsesState>): void {
    if (period === this.period) {
      this.store.setState(state);
    }
  }
}

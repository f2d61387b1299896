import { retry } from 'es-toolkit';

import { toCompactResponse } from '../../domain/responses/compactResponse';
import { getSubmittedAt } from '../../domain/responses/responseOrder';
import type { ApiClient } from '../../lib/api/apiClient';
import { hasErrorCode } from '../../lib/api/ApiError';
import {
  fetchResponsePage,
  type ResponsePage,
  type ResponsePageQuery,
} from '../../lib/api/responsesApi';
import { getRetryDelayMs } from '../sync/backoff';
import type { ResponseCache } from './ResponseCache';

/** `new` finds new and edited responses. `all` also finds regraded and deleted ones. */
export type DownloadScope = 'new' | 'all';

interface DownloadOptions {
  apiClient: ApiClient;
  formId: string;
  cache: ResponseCache;
  scope: DownloadScope;
  /** Once it is aborted, no write and no request starts. */
  signal: AbortSignal;
  /** Called after each saved page but the last. */
  onProgress(): void;
}

/** Google can list a response some time after the timestamp that it carries. */
const CURSOR_OVERLAP_MS = 30_000;
const RATE_LIMIT_RETRY_COUNT = 5;

/**
 * Saves each page as it arrives. Google's order is arbitrary, so only the last page proves anything
 * about the rest: the cursor moves and deletions apply after it, or not at all.
 */
export async function downloadResponses(options: DownloadOptions): Promise<void> {
  const { cache, scope, signal, onProgress } = options;
  const submittedSince = scope === 'new' ? cache.cursor : null;
  const startTime = Date.now();
  const fetchedIds = new Set<string>();
  let pageToken: string | undefined;

  do {
    const page = await fetchPageWithRetry(options, { submittedSince, pageToken });
    if (signal.aborted) {
      return;
    }
    await cache.savePage(page.responses.map(toCompactResponse));
    if (signal.aborted) {
      return;
    }
    page.responses.forEach(({ responseId }) => fetchedIds.add(responseId));
    pageToken = page.nextPageToken;
    if (pageToken) {
      onProgress();
    }
  } while (pageToken);

  const cachedIds = cache.responses.map(({ responseId }) => responseId);
  const deletedIds = submittedSince === null ? cachedIds.filter((id) => !fetchedIds.has(id)) : [];
  await cache.completeDownload(getNextCursor(cache, Date.now() - startTime), deletedIds);
}

function fetchPageWithRetry(
  { apiClient, formId, signal }: DownloadOptions,
  query: ResponsePageQuery,
): Promise<ResponsePage> {
  return retry(() => fetchResponsePage(apiClient, formId, query), {
    signal,
    retries: RATE_LIMIT_RETRY_COUNT,
    delay: (attemptIndex) => getRetryDelayMs(attemptIndex + 1),
    shouldRetry: (error) => hasErrorCode(error, 'rate_limited'),
  });
}

/**
 * A response that arrives during a download can land on a page that was already read. The newest
 * timestamp minus `durationMs` precedes the download on Google's clock, whatever the phone's says.
 */
function getNextCursor({ responses, cursor }: ResponseCache, durationMs: number): number {
  const newestResponse = responses.at(-1);
  const newestTime = newestResponse ? getSubmittedAt(newestResponse) : 0;
  return Math.max(cursor ?? 0, newestTime - Math.max(durationMs, 0) - CURSOR_OVERLAP_MS);
}

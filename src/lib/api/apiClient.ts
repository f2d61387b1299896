import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '../../generated/api';
import { ApiError } from './ApiError';

export type ApiClient = Client<paths>;

export interface TokenSource {
  /** Called for each request. */
  getToken: () => string;
  /** Receives the token that the server refused. */
  onUnauthorized: (token: string) => void;
}

/** A client for public routes has no `TokenSource`. */
interface ApiClientOptions extends Partial<TokenSource> {
  baseUrl: string;
}

interface ApiResult<Data> {
  data?: Data;
  error?: components['schemas']['ApiError'];
  response: Response;
}

const REQUEST_TIMEOUT_MS = 15_000;

export function createApiClient({
  baseUrl,
  getToken,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken?.();
    if (token === undefined) {
      return fetchWithTimeout(request);
    }
    request.headers.set('Authorization', `Bearer ${token}`);
    const response = await fetchWithTimeout(request);
    if (response.status === 401) {
      onUnauthorized?.(token);
    }
    return response;
  }

  return createClient<paths>({ baseUrl, fetch: sendRequest });
}

/** Resolves with the reply body of a successful call, and rejects with `ApiError` otherwise. */
export async function getReplyBody<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, response } = await requireSuccess(call);
  if (data === undefined) {
    throw new ApiError('internal_error', `HTTP ${response.status} reply has no body`);
  }
  return data;
}

/** Rejects with `ApiError` unless the call succeeds. For routes that reply with no body. */
export async function requireSuccess<Data>(
  call: Promise<ApiResult<Data>>,
): Promise<ApiResult<Data>> {
  const result = await call.catch((error: unknown) => {
    // A truncated body and a captive portal's HTML page both fail in the JSON parser.
    throw error instanceof ApiError ? error : new ApiError('network_unreachable', String(error));
  });
  const { error, response } = result;
  if (!response.ok) {
    // A reverse proxy's error page has no `code`.
    const code = error?.code ?? 'internal_error';
    throw new ApiError(code, error?.message ?? `HTTP ${response.status}`, error?.requestIndex);
  }
  return result;
}

/** Reads the body inside the timeout, so that a stalled download cannot block a form's queue. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: abortController.signal });
    const body = await response.text();
    return new Response(body || null, { status: response.status });
  } catch (error) {
    throw abortController.signal.aborted
      ? new ApiError('network_timeout', `no reply within ${REQUEST_TIMEOUT_MS} ms`)
      : error;
  } finally {
    clearTimeout(timer);
  }
}

import { drive, type drive_v3 } from '@googleapis/drive';
import { forms, type forms_v1, type MethodOptions } from '@googleapis/forms';

import type { GoogleEndpoints } from './googleEndpoints';

export interface GoogleClients {
  forms: forms_v1.Forms;
  drive: drive_v3.Drive;
  deadline: AbortSignal;
}

/**
 * The returned clients share one deadline, which starts now. Their calls reject with `unauthorized`
 * if the session has ended.
 */
export type GetGoogleClients = (sessionId: string) => GoogleClients;

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  refreshAccessToken(): Promise<string>;
}

type RequestAdapter = NonNullable<MethodOptions['adapter']>;

interface TransportOptions {
  signal: AbortSignal | undefined;
  retryConfig: { retry: number };
  fetchImplementation: typeof fetch;
}

export function getTransportOptions(deadline: AbortSignal | undefined): TransportOptions {
  return {
    signal: deadline,
    // The app owns the backoff, so the libraries do not retry.
    retryConfig: { retry: 0 },
    // Their default, node-fetch, crashes the process if a POST starts after its signal has aborted.
    fetchImplementation: fetch,
  };
}

/** Google applies nothing when it answers 401, so one replay with a new access token is safe. */
function createAuthorizingAdapter(tokenSource: AccessTokenSource): RequestAdapter {
  return async (options, sendRequest) => {
    options.headers.set('Authorization', `Bearer ${await tokenSource.getAccessToken()}`);
    const response = await sendRequest(options);
    if (response.status !== 401) {
      return response;
    }
    options.headers.set('Authorization', `Bearer ${await tokenSource.refreshAccessToken()}`);
    return sendRequest(options);
  };
}

export function createGoogleClients(
  endpoints: GoogleEndpoints,
  tokenSource: AccessTokenSource,
  deadline: AbortSignal,
): GoogleClients {
  const options = {
    ...getTransportOptions(deadline),
    adapter: createAuthorizingAdapter(tokenSource),
  };
  return {
    forms: forms({ version: 'v1', rootUrl: endpoints.formsRootUrl, ...options }),
    drive: drive({ version: 'v3', rootUrl: endpoints.driveRootUrl, ...options }),
    deadline,
  };
}

import type { Application } from '../../src/createApp';

export interface ClientOptions {
  token?: string;
  headers?: Record<string, string>;
  remoteAddress?: string;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Calls the app in process. A string body is sent as it is; any other body as JSON. */
export function createApiClient(app: Application['app'], options: ClientOptions = {}) {
  const { token, remoteAddress = '127.0.0.1' } = options;

  async function sendRequest(method: string, path: string, body?: unknown) {
    const headers = {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...options.headers,
    };
    const response = await app.request(
      path,
      { method, headers, body: typeof body === 'string' ? body : JSON.stringify(body) },
      { incoming: { headers, socket: { remoteAddress } } },
    );
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body: unknown) => sendRequest('POST', path, body),
    put: (path: string, body: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

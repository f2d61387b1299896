import { createApiClient, getReplyBody } from '../../../src/lib/api/apiClient';

function callSessionRoute(fetchImplementation, onUnauthorized = jest.fn()) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchImplementation);
  const client = createApiClient({
    baseUrl: 'http://localhost',
    getToken: () => 'token-1',
    onUnauthorized,
  });
  return getReplyBody(client.GET('/session'));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('sends the token as a bearer header', async () => {
  const body = await callSessionRoute(async (request) =>
    Response.json(request.headers.get('Authorization')),
  );

  expect(body).toBe('Bearer token-1');
});

it('rejects with the code and requestIndex of an error reply', async () => {
  const errorBody = { code: 'google_rejected', message: 'refused', requestIndex: 2 };

  const call = callSessionRoute(async () => Response.json(errorBody, { status: 400 }));

  await expect(call).rejects.toMatchObject(errorBody);
});

it('reports the token that the server refused', async () => {
  const onUnauthorized = jest.fn();
  const reply = Response.json({ code: 'unauthorized', message: '' }, { status: 401 });

  await Promise.allSettled([callSessionRoute(async () => reply, onUnauthorized)]);

  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

it('treats the error page of a proxy as a server error', async () => {
  const call = callSessionRoute(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(call).rejects.toMatchObject({ code: 'internal_error' });
});

it('treats the page of a captive portal as an unreachable network', async () => {
  const call = callSessionRoute(async () => new Response('<h1>Accept the terms</h1>'));

  await expect(call).rejects.toMatchObject({ code: 'network_unreachable' });
});

it('times out after 15 seconds when the reply body stalls', async () => {
  jest.useFakeTimers();
  const call = callSessionRoute(async (_request, { signal }) => {
    const body = new ReadableStream({
      start: (controller) =>
        signal.addEventListener('abort', () => controller.error(signal.reason)),
    });
    return new Response(body);
  });
  const assertion = expect(call).rejects.toMatchObject({ code: 'network_timeout' });

  await jest.advanceTimersByTimeAsync(15_000);

  await assertion;
});

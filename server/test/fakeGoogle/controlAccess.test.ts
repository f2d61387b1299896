import { describe, expect, it } from 'vitest';

import { buildErrorResponse } from '../../dev/fakeGoogle/api/errorResponses';
import { createControlRoutes } from '../../dev/fakeGoogle/control/controlRoutes';
import { createGoogleState } from '../../dev/fakeGoogle/googleState';

describe('the control API', () => {
  it.each([
    { localAddress: '127.0.0.1', remoteAddress: '127.0.0.1', expectedStatus: 200 },
    { localAddress: '192.0.2.1', remoteAddress: '192.0.2.1', expectedStatus: 200 },
    { localAddress: '192.0.2.1', remoteAddress: '192.0.2.2', expectedStatus: 403 },
    { localAddress: undefined, remoteAddress: undefined, expectedStatus: 403 },
  ])(
    'answers $expectedStatus on $localAddress to a caller at $remoteAddress',
    async ({ expectedStatus, ...socket }) => {
      const state = createGoogleState({ url: 'http://localhost' });
      const routes = createControlRoutes(state).onError(buildErrorResponse);

      const response = await routes.request(
        '/createAccount',
        { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{}' },
        { incoming: { socket } },
      );

      expect(response.status).toBe(expectedStatus);
    },
  );
});

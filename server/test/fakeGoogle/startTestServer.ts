import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';
import { onTestFinished } from 'vitest';

/** Serves `handleRequest` on loopback until the test ends, and returns the server's URL. */
export async function startTestServer(
  handleRequest: (request: Request) => Response | Promise<Response>,
) {
  const { port } = await new Promise<AddressInfo>((resolve) => {
    const options = { hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false };
    const server = serve({ ...options, fetch: handleRequest }, resolve);
    onTestFinished(() => {
      server.close();
    });
  });
  return `http://127.0.0.1:${port}/`;
}

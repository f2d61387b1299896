import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import type { Application } from './createApp';

/** Longer than any request's Google deadline, so only a stalled client is cut off. */
const SHUTDOWN_TIMEOUT_MS = 15_000;

export async function openPort(
  host: string,
  port: number,
): Promise<{ server: Server; port: number }> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address for ${host}:${port}`);
  }
  return { server, port: address.port };
}

async function drainConnections(server: Server): Promise<void> {
  const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearTimeout(timer);
}

/** Returns a function that finishes the requests in flight and then releases every resource. */
export function serveApp(server: Server, application: Application): () => Promise<void> {
  const handleRequest = getRequestListener(application.app.fetch);
  server.on('request', (request, response) => {
    // During shutdown, a keep-alive connection would otherwise stay open after its last response.
    response.once('close', () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    });
    void handleRequest(request, response);
  });
  application.startJobs();

  return async () => {
    await drainConnections(server);
    await application.close();
  };
}

/** The listeners stay, because npm forwards a signal that the terminal has already delivered. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

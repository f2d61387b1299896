import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createDevDependencies, type DevOptions } from '../../dev/createDevDependencies';
import { createApp } from '../../src/createApp';
import { openPort, serveApp } from '../../src/httpServer';
import { createApiClient } from '../support/apiClient';
import { buildQuestionRequest } from '../support/batchRequests';
import {
  createTemporaryDirectory,
  DAY_MS,
  expectError,
  startTestStack,
} from '../support/testStack';

/** Signs a user in, and returns a function that starts another server on the same database file. */
async function prepareRestart() {
  const environment = {
    DATABASE_PATH: join(createTemporaryDirectory(), 'test.sqlite'),
    SERVER_SECRET: randomUUID(),
  };
  const stack = await startTestStack(environment);
  const user = await stack.createUser();
  const { formId, revisionId } = await user.createForm();
  const batchPath = `/forms/${formId}/batch-update`;
  const batch = { requiredRevisionId: revisionId, requests: [buildQuestionRequest('Name')] };

  async function startServer(options: DevOptions = {}) {
    const { server, port } = await openPort('127.0.0.1', 0);
    const apiUrl = `http://127.0.0.1:${port}`;
    const serverOptions = { ...options, environment: { ...environment, ...options.environment } };
    const application = createApp(createDevDependencies(apiUrl, stack.fakeGoogle, serverOptions));
    const stop = serveApp(server, application);
    onTestFinished(stop);
    const sendBatch = () =>
      fetch(apiUrl + batchPath, {
        method: 'POST',
        headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
        body: JSON.stringify(batch),
      });
    return { server, stop, sendBatch, client: createApiClient(application.app, user) };
  }

  return { stack, user, formId, startServer };
}

describe('a restart', () => {
  it('keeps sessions and their Google access', async () => {
    const { formId, startServer } = await prepareRestart();

    const { client } = await startServer();

    expect((await client.get(`/forms/${formId}`)).status).toBe(200);
  });

  it('lets a request in flight finish', async () => {
    const { stack, user, startServer } = await prepareRestart();
    await stack.google.configureAccount(user.email, { latencyMs: 100 });
    const { server, sendBatch, stop } = await startServer();
    const pendingResponse = sendBatch();
    await once(server, 'request');

    await stop();

    expect((await pendingResponse).status).toBe(200);
  });

  it('applies a batch once when the connection was cut after Google committed it', async () => {
    const { stack, user, formId, startServer } = await prepareRestart();
    await stack.google.addFault(user.email, {
      method: 'forms.batchUpdate',
      effect: 'commitThenHang',
    });
    const getItems = async () => (await stack.google.getForm(formId)).items ?? [];
    const firstServer = await startServer();
    const pendingResponse = firstServer.sendBatch();
    await expect.poll(getItems, { timeout: 10_000 }).toHaveLength(1);
    firstServer.server.closeAllConnections();
    await expect(pendingResponse).rejects.toThrow();
    await firstServer.stop();

    const response = await (await startServer()).sendBatch();

    expect(response.status).toBe(409);
    expect(await getItems()).toHaveLength(1);
  });

  it('ends every session if SERVER_SECRET has changed', async () => {
    const { startServer } = await prepareRestart();

    const { client } = await startServer({ environment: { SERVER_SECRET: randomUUID() } });

    expectError(await client.get('/session'), 401, 'unauthorized');
  });
});

describe('the session sweep', () => {
  it.each([
    [89, 1],
    [91, 0],
  ])(
    'after %i idle days leaves %i sessions and as many registrations',
    async (idleDays, expectedCount) => {
      const { stack, user, formId, startServer } = await prepareRestart();
      await user.post('/registrations', { installationId: randomUUID(), formId });

      const { stop } = await startServer({ clock: { now: () => Date.now() + idleDays * DAY_MS } });
      await stop();

      expect(stack.database.all('select * from sessions')).toHaveLength(expectedCount);
      expect(stack.database.all('select * from push_registrations')).toHaveLength(expectedCount);
    },
  );
});

import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createDevDependencies, type DevOptions } from '../../dev/createDevDependencies';
import { CLOUD_PROJECT } from '../../dev/fakeGoogle/cloudProject';
import type { FaultInput } from '../../dev/fakeGoogle/control/controlSchemas';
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

const SERVER_PROCESS_URL = new URL('../support/serverProcess.ts', import.meta.url);

/** Signs a user in, and returns functions that start another server on the same database file. */
async function prepareRestart(extraEnvironment = {}) {
  const environment = {
    DATABASE_PATH: join(createTemporaryDirectory(), 'test.sqlite'),
    SERVER_SECRET: randomUUID(),
    ...extraEnvironment,
  };
  const stack = await startTestStack(environment);
  const { fakeGoogle } = stack;
  const user = await stack.createUser();
  const { formId, revisionId } = await user.createForm();
  const batch = { requiredRevisionId: revisionId, requests: [buildQuestionRequest('Name')] };

  function postJson(url: string, body: object) {
    return fetch(url, {
      method: 'POST',
      headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  async function startServer(options: DevOptions = {}) {
    const { server, port } = await openPort('127.0.0.1', 0);
    const apiUrl = `http://127.0.0.1:${port}`;
    const serverOptions = { ...options, environment: { ...environment, ...options.environment } };
    const application = createApp(createDevDependencies(apiUrl, fakeGoogle, serverOptions));
    const stop = serveApp(server, application);
    onTestFinished(stop);
    const sendBatch = () => postJson(`${apiUrl}/forms/${formId}/batch-update`, batch);
    return { server, stop, sendBatch, client: createApiClient(application.app, user) };
  }

  /** Posts to a server process, and kills it while `fault` holds its call to Google. */
  async function killServerDuringRequest(path: string, body: object, fault: FaultInput) {
    const child = fork(SERVER_PROCESS_URL, [JSON.stringify({ fakeGoogle, environment })], {
      execArgv: ['--import', 'tsx'],
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    const [apiUrl] = await once(child, 'message');
    await stack.google.clearRequests(user.email);
    await stack.google.addFault(user.email, fault);
    const pendingResponse = postJson(apiUrl + path, body);
    await expect.poll(user.listGoogleCalls).toContain(fault.method);
    child.kill('SIGKILL');
    await expect(pendingResponse).rejects.toThrow();
  }

  return { stack, user, formId, batch, startServer, killServerDuringRequest };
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

  it('ends every session if SERVER_SECRET has changed', async () => {
    const { startServer } = await prepareRestart();

    const { client } = await startServer({ environment: { SERVER_SECRET: randomUUID() } });

    expectError(await client.get('/session'), 401, 'unauthorized');
  });

  it('deletes the registrations of sessions from before a change of SERVER_SECRET', async () => {
    const { stack, user, formId, startServer } = await prepareRestart();
    const reply = await user.post('/registrations', { installationId: randomUUID(), formId });
    expect(reply.status).toBe(200);

    await startServer({ environment: { SERVER_SECRET: randomUUID() } });

    await expect.poll(() => stack.database.all('select * from push_registrations')).toEqual([]);
  });
});

describe('a retry after SIGKILL', { timeout: 120_000 }, () => {
  it.each([
    ['before', 'hang', 200],
    ['after', 'commitThenHang', 409],
  ] as const)(
    'applies a batch once when the process died %s the commit',
    async (_description, effect, expectedStatus) => {
      const { stack, formId, batch, startServer, killServerDuringRequest } = await prepareRestart();
      const fault = { method: 'forms.batchUpdate', effect } as const;
      await killServerDuringRequest(`/forms/${formId}/batch-update`, batch, fault);

      const response = await (await startServer()).sendBatch();

      expect(response.status).toBe(expectedStatus);
      expect((await stack.google.getForm(formId)).items).toHaveLength(1);
    },
  );

  it('returns the form that the killed process had created', async () => {
    const { stack, user, startServer, killServerDuringRequest } = await prepareRestart();
    const request = { title: 'Unit 4', localId: randomUUID(), isRetry: false };
    const fault = { method: 'forms.create', effect: 'commitThenHang' } as const;
    await killServerDuringRequest('/forms', request, fault);

    const reply = await (await startServer()).client.post('/forms', { ...request, isRetry: true });

    const forms = await stack.google.listForms(user.email);
    expect(forms.filter(({ title }) => title === 'Unit 4')).toMatchObject([
      { formId: reply.body.formId },
    ]);
  });
});

describe('the session sweep', () => {
  it("deletes an expired session's watch at Google", async () => {
    const { stack, user, formId, startServer } = await prepareRestart({
      PUBSUB_TOPIC: CLOUD_PROJECT.topicName,
      PUBSUB_SERVICE_ACCOUNT_EMAIL: CLOUD_PROJECT.serviceAccountEmail,
    });
    await user.post('/registrations', { installationId: randomUUID(), formId });
    const watchedRowsQuery = 'select * from push_registrations where watch_id is not null';
    await expect.poll(() => stack.database.all(watchedRowsQuery)).toHaveLength(1);
    stack.database.run('update sessions set expires_at = 0');

    await startServer();

    await expect.poll(() => stack.google.listWatches(formId)).toEqual([]);
  });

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

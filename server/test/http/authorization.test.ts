import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import openApiDocument from '../../openapi.json';
import { type ApiClient, createApiClient } from '../support/apiClient';
import { buildQuestionRequest } from '../support/batchRequests';
import { DAY_MS, startTestStack } from '../support/testStack';

const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries<object>(pathItem).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    isPublic: 'security' in operation,
    hasBody: 'requestBody' in operation,
  })),
);
const privateOperations = operations.filter(({ isPublic }) => !isPublic);

async function expectEveryRouteToRefuse(client: ApiClient) {
  for (const { name, method, path } of privateOperations) {
    const reply = await client.sendRequest(method, path.replaceAll(/{\w+}/g, randomUUID()));
    expect.soft(reply, name).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  }
}

describe('openapi.json', () => {
  it('declares only the expected routes as public', () => {
    const publicNames = operations.filter(({ isPublic }) => isPublic).map(({ name }) => name);

    expect(publicNames.sort()).toEqual([
      'GET /health',
      'GET /images/{imageToken}',
      'GET /oauth/authorize',
      'GET /oauth/callback',
      'POST /diagnostics',
      'POST /pubsub/notifications',
      'POST /session',
    ]);
  });

  it('lists every route that the app serves, apart from the app link files', async () => {
    const { app } = await startTestStack({
      PUBSUB_TOPIC: 'projects/formfold/topics/responses',
      PUBSUB_SERVICE_ACCOUNT_EMAIL: 'push@example.com',
    });

    const servedNames = app.routes
      .filter(({ method, path }) => method !== 'ALL' && !/^\/(\.well-known|app)\//.test(path))
      .map(({ method, path }) => `${method} ${path.replaceAll(/:(\w+)/g, '{$1}')}`);

    expect(new Set(servedNames)).toEqual(new Set(operations.map(({ name }) => name)));
  });
});

describe('every private route', () => {
  it('refuses a missing token', async () => {
    await expectEveryRouteToRefuse((await startTestStack()).anonymous);
  });

  it('refuses an unknown token', async () => {
    const { app, createUser } = await startTestStack();
    await createUser();

    await expectEveryRouteToRefuse(createApiClient(app, { token: 'unknown' }));
  });

  it('refuses an expired token', async () => {
    const stack = await startTestStack();
    const user = await stack.createUser();
    stack.advanceClock(91 * DAY_MS);

    await expectEveryRouteToRefuse(user);
  });

  it('refuses a signed-out token', async () => {
    const user = await (await startTestStack()).createUser();
    await user.delete('/session');

    await expectEveryRouteToRefuse(user);
  });
});

describe("another user's ids", () => {
  it('are refused by every route that takes a formId', async () => {
    const { createUser, google } = await startTestStack();
    const [owner, otherUser] = [await createUser(), await createUser('browse')];
    const { formId, revisionId } = await owner.createForm();
    const { permissionId } = (
      await owner.post(`/forms/${formId}/editors`, { email: 'colleague@example.com' })
    ).body;
    await owner.get(`/forms/${formId}/response-count`);
    const readGoogleState = () =>
      Promise.all([google.getForm(formId), google.listPermissions(formId)]);
    const initialState = await readGoogleState();
    // Unknown top-level fields are ignored, so one body is valid for all of these routes.
    const body = {
      formId,
      installationId: randomUUID(),
      requiredRevisionId: revisionId,
      requests: [buildQuestionRequest('Name')],
      isPublished: true,
      isAcceptingResponses: true,
      isOpenToAnyone: false,
      email: otherUser.email,
      name: 'Renamed',
    };

    const formOperations = operations.filter(({ path }) => /{formId}|^\/registrations$/.test(path));
    for (const { name, method, path, hasBody } of formOperations) {
      const url = path.replace('{formId}', formId).replace('{permissionId}', permissionId);
      const reply = await otherUser.sendRequest(method, url, hasBody ? body : undefined);
      expect.soft(['forbidden', 'not_found'], name).toContain(reply.body.code);
    }
    expect(await readGoogleState()).toEqual(initialState);
  });

  it('neither reveal nor delete a registration', async () => {
    const { createUser } = await startTestStack();
    const [owner, otherUser] = [await createUser(), await createUser()];
    const { formId } = await owner.createForm();
    const poll = { installationId: randomUUID(), liveFormIds: [] };
    const { registrationId } = (await owner.post('/registrations', { ...poll, formId })).body;

    await otherUser.delete(`/registrations/${registrationId}`);

    expect((await otherUser.post('/counts/poll', poll)).body.counts).toEqual([]);
    expect((await owner.post('/counts/poll', poll)).body.counts).toMatchObject([
      { formId, registrationId },
    ]);
  });
});

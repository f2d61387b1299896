import { createRemoteJWKSet, jwtVerify } from 'jose';
import { expect, it } from 'vitest';

import { startGoogleFixture } from './googleFixture';
import { startTestServer } from './startTestServer';

const { google, control, createUserWithForm } = await startGoogleFixture();
const { topicName, serviceAccountEmail } = google.pubsub;
const requestBody = { watch: { target: { topic: { topicName } }, eventType: 'RESPONSES' } };

async function createWatchedForm() {
  const user = await createUserWithForm();
  const { data } = await user.forms.watches.create({ formId: user.formId, requestBody });
  return { ...user, watchId: data.id ?? '' };
}

async function startPushEndpoint(statuses: number[] = []) {
  const pushes: { token: string; body: unknown }[] = [];
  const url = await startTestServer(async (request) => {
    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    pushes.push({ token, body: await request.json() });
    return new Response(null, { status: statuses.shift() ?? 204 });
  });
  await control.setPushEndpoint(url);
  return { url, pushes };
}

it('pushes the formId and watchId of a new response', async () => {
  const { pushes } = await startPushEndpoint();
  const { formId, watchId } = await createWatchedForm();

  await control.submitResponse(formId);

  const attributes = { formId, watchId, eventType: 'RESPONSES' };
  expect(pushes).toMatchObject([{ body: { message: { attributes } } }]);
});

it('signs a push with a JWT that verifies against the JWKS', async () => {
  const { url, pushes } = await startPushEndpoint();
  await control.submitResponse((await createWatchedForm()).formId);
  const jwks = createRemoteJWKSet(new URL(google.oauthEndpoints.oauth2FederatedSignonJwkCertsUrl));

  const { payload } = await jwtVerify(pushes[0]?.token ?? '', jwks, {
    issuer: 'https://accounts.google.com',
    audience: url,
  });

  expect(payload).toMatchObject({ email: serviceAccountEmail, email_verified: true });
});

it('redelivers a push that the endpoint rejects', async () => {
  const { pushes } = await startPushEndpoint([500]);

  await control.submitResponse((await createWatchedForm()).formId);

  expect(pushes).toHaveLength(2);
});

it('rejects a second watch for the same user, form and event type', async () => {
  const { forms, formId } = await createWatchedForm();

  await expect(forms.watches.create({ formId, requestBody })).rejects.toThrow('already exists');
});

it('returns 404 when an expired watch is renewed', async () => {
  const { forms, formId, watchId } = await createWatchedForm();

  await control.expireWatches(formId);

  await expect(forms.watches.renew({ formId, watchId })).rejects.toMatchObject({ status: 404 });
});

it('suspends a watch whose user revoked the grant', async () => {
  const { email, formId } = await createWatchedForm();

  await control.revokeGrant(email);

  expect(await control.listWatches(formId)).toMatchObject([
    { state: 'SUSPENDED', errorType: 'PROJECT_NOT_AUTHORIZED' },
  ]);
});

it('sends no push for a suspended watch until it is renewed', async () => {
  const { pushes } = await startPushEndpoint();
  const { forms, email, formId, watchId } = await createWatchedForm();
  await control.unshareForm(formId, email);
  await control.submitResponse(formId);
  await control.shareForm(formId, email, 'writer');
  await control.submitResponse(formId);

  await forms.watches.renew({ formId, watchId });
  await control.submitResponse(formId);

  expect(pushes).toHaveLength(1);
});

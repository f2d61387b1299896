import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { assert, describe, expect, it } from 'vitest';

import { deriveKey } from '../../src/config/deriveKey';
import { createLogger } from '../../src/createLogger';
import { decryptRefreshToken } from '../../src/sessions/refreshTokenCipher';
import { sessions } from '../../src/sessions/sessionTable';
import { createApiClient } from '../support/apiClient';
import { buildQuestionRequest } from '../support/batchRequests';
import { createTemporaryDirectory, startTestStack } from '../support/testStack';

const FORM_TEXT = 'Photosynthesis';
const SERVER_SECRET = randomUUID();

/** Sends form text through successful and failing requests of every kind. */
async function runSession() {
  const directory = createTemporaryDirectory();
  const stack = await startTestStack({
    SERVER_SECRET,
    DATABASE_PATH: join(directory, 'test.sqlite'),
  });
  const user = await stack.createUser('browse');
  const form = await user.createForm(FORM_TEXT);
  const formPath = `/forms/${form.formId}`;

  await user.sendBatch(form, [buildQuestionRequest(FORM_TEXT)]);
  await user.put(`${formPath}/publish-state`, { isPublished: true, isAcceptingResponses: true });
  await stack.google.submitResponse(form.formId, { answers: { '00001000': [FORM_TEXT] } });
  await user.post('/registrations', { installationId: randomUUID(), formId: form.formId });
  expect(JSON.stringify((await user.get(`${formPath}/responses`)).body)).toContain(FORM_TEXT);
  await user.get(`/drive/files?source=all&search=${FORM_TEXT}`);
  await user.get(`/${FORM_TEXT}`);
  await user.post('/forms', `{"title": ${FORM_TEXT}`);
  for (const effect of [400, 500] as const) {
    await stack.google.addFault(user.email, { method: 'forms.get', effect, message: FORM_TEXT });
    await user.get(formPath);
  }

  const sessionRow = stack.database.select().from(sessions).get();
  assert(sessionRow);
  const key = deriveKey(SERVER_SECRET, 'refresh-token-encryption');
  const refreshToken = await decryptRefreshToken(sessionRow.encryptedRefreshToken, key);
  assert(refreshToken);
  const secrets = [
    FORM_TEXT,
    user.token,
    refreshToken,
    stack.fakeGoogle.clientSecret,
    SERVER_SECRET,
  ];
  return { stack, user, form, sessionRow, directory, secrets };
}

describe('the database', () => {
  it('holds no form text, token or secret', async () => {
    const { directory, secrets, user } = await runSession();

    const content = readdirSync(directory)
      .map((name) => readFileSync(join(directory, name), 'latin1'))
      .join('');

    expect(content).toContain(user.sub);
    expect(secrets.filter((secret) => content.includes(secret))).toEqual([]);
  });

  it('holds no value that works as a bearer token', async () => {
    const { stack, sessionRow } = await runSession();

    for (const token of [
      sessionRow.sessionId,
      sessionRow.tokenHash,
      sessionRow.encryptedRefreshToken,
    ]) {
      expect((await createApiClient(stack.app, { token }).get('/session')).status).toBe(401);
    }
  });
});

describe('the log', () => {
  it('holds route patterns, and no form text, token, secret, id or query', async () => {
    const { stack, secrets, user, form } = await runSession();

    const log = stack.logLines.join('');

    expect(log).toContain('"route":"/forms/:formId/batch-update"');
    const privateValues = [...secrets, form.formId, user.sub, user.email, 'code=', 'Bearer'];
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
  });

  it("holds an unexpected error's location, and not its message or properties", () => {
    const lines: string[] = [];
    const error = Object.assign(new TypeError(`${FORM_TEXT}\n    at ${FORM_TEXT}`), {
      body: FORM_TEXT,
    });

    createLogger('error', { write: (line) => lines.push(line) }).error({ error }, 'Request failed');

    expect(lines.join('')).toMatch(/TypeError.+privacy\.test\.ts/);
    expect(lines.join('')).not.toContain(FORM_TEXT);
  });
});

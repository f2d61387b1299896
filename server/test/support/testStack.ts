import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { type Consent, requestAuthorizationCode, signIn } from '../../dev/signIn';
import { type DevStack, startDevStack } from '../../dev/startDevStack';
import type { Environment } from '../../src/config/parseSettings';
import { createLogger } from '../../src/createLogger';
import type { ErrorCode } from '../../src/http/apiError';
import { createApiClient } from './apiClient';

export const DAY_MS = 24 * 60 * 60_000;

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;
export type TestUser = Awaited<ReturnType<typeof createUser>>;

interface FormRevision {
  formId: string;
  revisionId: string;
}

async function createUser(stack: DevStack, access: Consent['access']) {
  const { control } = stack.fakeGoogle;
  const account = await control.createAccount();
  const token = await signIn(stack, { email: account.email, access });
  const client = createApiClient(stack.app, { token });

  return {
    ...account,
    ...client,
    token,
    async createForm(title = 'Unit 3') {
      const reply = await client.post('/forms', { title, localId: randomUUID(), isRetry: false });
      expect(reply.status).toBe(201);
      return reply.body;
    },
    /** Creates a form outside the app, so drive.file does not cover it. */
    importForm: (title: string, options = {}) =>
      control.importForm(account.email, {
        form: { info: { title, documentTitle: title } },
        ...options,
      }),
    sendBatch: ({ formId, revisionId }: FormRevision, requests: unknown[], images?: unknown[]) =>
      client.post(`/forms/${formId}/batch-update`, {
        requiredRevisionId: revisionId,
        requests,
        images,
      }),
    async grantAccess(consent: Partial<Consent>, formId?: string) {
      const code = await requestAuthorizationCode(stack, { email: account.email, ...consent });
      return client.post('/session/grants', { ...code, access: consent.access, formId });
    },
    async listGoogleCalls() {
      return (await control.listRequests(account.email)).map((request) => request.method);
    },
  };
}

/** Starts a server and a fake Google that stop when the current test ends. */
export async function startTestStack(environment: Environment = {}) {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  let clockOffsetMs = 0;
  const clock = { now: () => Date.now() + clockOffsetMs };
  const stack = await startDevStack({ environment, logger, clock });
  onTestFinished(stack.stop);

  return {
    ...stack,
    logLines,
    google: stack.fakeGoogle.control,
    anonymous: createApiClient(stack.app),
    createUser: (access?: Consent['access']) => createUser(stack, access),
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
  };
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'formfold-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function expectError(
  reply: { status: number; body: unknown },
  status: number,
  code: ErrorCode,
) {
  expect(reply).toMatchObject({ status, body: { code, message: expect.any(String) } });
}

import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createApiClient } from '../support/apiClient';
import { expectError, startTestStack } from '../support/testStack';

describe('POST /diagnostics', () => {
  const report = {
    area: 'sync',
    errorCode: 'google_timeout',
    anonymousId: randomUUID(),
    appVersion: '1.0.0',
    osName: 'iOS',
    osVersion: '26.1',
  };

  it('logs the report and nothing that identifies its sender', async () => {
    const stack = await startTestStack();
    const user = await stack.createUser();

    await user.post('/diagnostics', report);

    const entry = stack.logLines
      .map((line) => JSON.parse(line))
      .find(({ diagnostic }) => diagnostic);
    expect(entry.diagnostic).toEqual(report);
    expect(Object.keys(entry)).toEqual(['level', 'time', 'pid', 'hostname', 'diagnostic', 'msg']);
  });

  it.each([...Object.keys(report), 'message'])('refuses free text in %s', async (field) => {
    const { anonymous } = await startTestStack();

    expectError(
      await anonymous.post('/diagnostics', { ...report, [field]: 'Quiz' }),
      400,
      'invalid_request',
    );
  });
});

describe('response headers', () => {
  it.each([
    ['https://preview.example.com/', 'https://preview.example.com'],
    ['https://other.example.com', null],
    [undefined, null],
  ])('answers CORS_ORIGINS %s with allowed origin %s', async (CORS_ORIGINS, expectedOrigin) => {
    const { app } = await startTestStack({ CORS_ORIGINS });
    const client = createApiClient(app, { headers: { origin: 'https://preview.example.com' } });

    const { headers } = await client.get('/session');

    expect(headers.get('access-control-allow-origin')).toBe(expectedOrigin);
  });

  it('forbids caching', async () => {
    const user = await (await startTestStack()).createUser();

    expect((await user.get('/session')).headers.get('cache-control')).toBe('no-store');
  });
});

describe('app links', () => {
  const APPLE_PATH = '/.well-known/apple-app-site-association';
  const ANDROID_PATH = '/.well-known/assetlinks.json';

  it('associates the iOS app with the sign-in path', async () => {
    const appId = 'ABCDE12345.com.example.formfold';
    const { anonymous } = await startTestStack({ APPLE_APP_ID: appId });

    expect((await anonymous.get(APPLE_PATH)).body).toEqual({
      applinks: { details: [{ appIDs: [appId], components: [{ '/': '/app/sign-in' }] }] },
      webcredentials: { apps: [appId] },
    });
  });

  it('lists each Android signing certificate', async () => {
    const fingerprints = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));
    const { anonymous } = await startTestStack({
      ANDROID_PACKAGE_NAME: 'com.example.formfold',
      ANDROID_CERT_FINGERPRINTS: fingerprints.join(', ').toLowerCase(),
    });

    expect((await anonymous.get(ANDROID_PATH)).body).toMatchObject([
      { target: { package_name: 'com.example.formfold', sha256_cert_fingerprints: fingerprints } },
    ]);
  });

  it.each([APPLE_PATH, ANDROID_PATH])(
    'answers 404 for %s when it is not configured',
    async (path) => {
      expectError(await (await startTestStack()).anonymous.get(path), 404, 'not_found');
    },
  );

  it('keeps the authorization code out of the landing page', async () => {
    const { anonymous } = await startTestStack();

    const { body } = await anonymous.get('/app/sign-in?code=secret-code');

    expect(body).toContain('Return to Formfold');
    expect(body).not.toContain('secret-code');
  });
});

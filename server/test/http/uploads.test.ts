import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { describe, expect, it } from 'vitest';

import { startTestStack } from '../support/testStack';

/** These cases depend on the socket, which `app.request` bypasses. */
async function startUpload(headers = {}) {
  const { apiUrl, logLines } = await startTestStack();
  const upload = request(`${apiUrl}/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
  });
  return { upload, logLines };
}

describe('an upload over HTTP', () => {
  it('is read when it arrives in chunks', async () => {
    const { upload } = await startUpload();

    upload.write('{"code":"unknown",');
    upload.end(`"codeVerifier":"${'v'.repeat(43)}"}`);

    const [response] = await once(upload, 'response');
    expect(JSON.parse(await text(response)).code).toBe('sign_in_failed');
  });

  it.each([
    ['declares', { 'content-length': 10 ** 9 }, '{'],
    ['streams', {}, ' '.repeat(70_000)],
  ])(
    'is refused before it ends when it %s too many bytes',
    async (_description, headers, chunk) => {
      const { upload } = await startUpload(headers);

      upload.write(chunk);

      const [response] = await once(upload, 'response');
      expect(JSON.parse(await text(response)).code).toBe('payload_too_large');
      expect(response.headers.connection).toBe('close');
    },
  );

  it('is not logged as a server error when the client disconnects', async () => {
    const { upload, logLines } = await startUpload({
      'content-length': 100,
      expect: '100-continue',
    });
    await once(upload, 'continue');

    await once(upload.destroy(), 'error');

    await expect.poll(() => logLines.join('')).toContain('"status":400');
  });
});

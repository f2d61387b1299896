/** With E2E_USE_DEV=1 the tests use a running `npm run dev`, and skip the export of the preview. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV === '1';

const PORTS = USES_DEV_SERVERS
  ? { preview: 8081, api: 8787, google: 8788 }
  : { preview: 8091, api: 8797, google: 8798 };

export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

export const STACK_URLS = {
  apiUrl: `http://localhost:${PORTS.api}`,
  googleUrl: `http://localhost:${PORTS.google}`,
};

const API_SERVER = {
  command: 'npm run dev --prefix server',
  url: `${STACK_URLS.apiUrl}/health`,
  env: {
    DEV_API_PORT: String(PORTS.api),
    DEV_GOOGLE_PORT: String(PORTS.google),
    DEV_PREVIEW_URL: PREVIEW_URL,
  },
};

const PREVIEW_SERVER = {
  command: `npm run export --workspace dev && npx sirv dev/dist --single --quiet --port ${PORTS.preview}`,
  url: PREVIEW_URL,
  timeout: 15 * 60_000,
  env: {
    EXPO_PUBLIC_API_URL: STACK_URLS.apiUrl,
    EXPO_PUBLIC_FAKE_GOOGLE_URL: STACK_URLS.googleUrl,
  },
};

export const WEB_SERVERS = USES_DEV_SERVERS ? [] : [API_SERVER, PREVIEW_SERVER];

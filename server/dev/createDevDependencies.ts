import { randomBytes } from 'node:crypto';

import type { Logger } from 'pino';

import type { AppDependencies } from '../src/appDependencies';
import { type Clock, systemClock } from '../src/clock';
import { type Environment, parseSettings } from '../src/config/parseSettings';
import { settingsSchema } from '../src/config/settings';
import { parseCountConfig } from '../src/counts/countConfig';
import { createLogger } from '../src/createLogger';
import { openDatabase } from '../src/db/openDatabase';
import type { FakeGoogle } from './fakeGoogle/startFakeGoogle';
import { DEV_REDIRECT_URI } from './signIn';

export interface DevOptions {
  /** Origin of the browser preview: allowed for CORS and as a sign-in redirect. */
  previewUrl?: string;
  /** Server settings that replace the development values. */
  environment?: Environment;
  logger?: Logger;
  clock?: Clock;
}

const DEV_REQUESTS_PER_MINUTE = '1000000';

export function createDevDependencies(
  apiUrl: string,
  fakeGoogle: FakeGoogle,
  options: DevOptions,
): AppDependencies {
  const previewOrigin = new URL(options.previewUrl ?? 'http://localhost:8081').origin;
  const environment = {
    PUBLIC_URL: apiUrl,
    GOOGLE_CLIENT_ID: fakeGoogle.clientId,
    GOOGLE_CLIENT_SECRET: fakeGoogle.clientSecret,
    SERVER_SECRET: randomBytes(32).toString('base64'),
    DATABASE_PATH: ':memory:',
    CORS_ORIGINS: previewOrigin,
    EXTRA_REDIRECT_URIS: `${previewOrigin}/sign-in,${DEV_REDIRECT_URI}`,
    REQUESTS_PER_USER_PER_MINUTE: DEV_REQUESTS_PER_MINUTE,
    REQUESTS_PER_ADDRESS_PER_MINUTE: DEV_REQUESTS_PER_MINUTE,
    ...options.environment,
  };
  const settings = parseSettings(settingsSchema, environment);
  return {
    settings,
    countConfig: parseCountConfig(environment),
    database: openDatabase(settings.DATABASE_PATH),
    logger: options.logger ?? createLogger('error'),
    clock: options.clock ?? systemClock,
    googleEndpoints: {
      formsRootUrl: fakeGoogle.url,
      driveRootUrl: fakeGoogle.url,
      oauth: fakeGoogle.oauthEndpoints,
    },
  };
}

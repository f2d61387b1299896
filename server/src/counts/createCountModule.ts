import type { Logger } from 'pino';

import type { Clock } from '../clock';
import type { Database } from '../db/openDatabase';
import type { GetGoogleClients } from '../google/googleClients';
import type { GoogleEndpoints } from '../google/googleEndpoints';
import {
  type AuthenticatedRouter,
  createPublicRouter,
  type PublicRouter,
} from '../http/createRouter';
import type { CountConfig } from './countConfig';
import { createCountRouter } from './countRouter';
import { createCountServices } from './countServices';
import { createFormsGateway } from './formsGateway';
import { createTimerClock } from './timerClock';
import { createNotificationRouter } from './watches/notificationRouter';

interface CountModuleDependencies {
  clock: Clock;
  config: CountConfig;
  database: Database;
  getGoogleClients: GetGoogleClients;
  googleEndpoints: GoogleEndpoints;
  logger: Logger;
  publicUrl: string;
}

export interface CountModule {
  authenticatedRouter: AuthenticatedRouter;
  publicRouter: PublicRouter;
  start: () => void;
  stop: () => void;
  /** Deletes the session's registrations and watches. Call it before deleting the session. */
  releaseSession: (sessionId: string) => Promise<void>;
}

export function createCountModule(dependencies: CountModuleDependencies): CountModule {
  const { config, database, googleEndpoints, logger, publicUrl } = dependencies;
  const { pubsub } = config;
  const clock = createTimerClock(dependencies.clock);
  const gateway = createFormsGateway(dependencies.getGoogleClients);
  const services = createCountServices({ clock, config, database, gateway, logger });

  return {
    authenticatedRouter: createCountRouter(services),
    publicRouter: pubsub
      ? createNotificationRouter(services, { googleEndpoints, publicUrl, pubsub })
      : createPublicRouter(),
    start: services.start,
    stop: services.stop,
    releaseSession: (sessionId) => services.registrationService.releaseSession(sessionId),
  };
}

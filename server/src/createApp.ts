import { Hono } from 'hono';
import { except } from 'hono/combine';
import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';

import type { AppDependencies } from './appDependencies';
import { createAppLinkRouter } from './appLinks/appLinkRouter';
import { listResponsesRoute } from './counts/countRoutes';
import { createCountModule } from './counts/createCountModule';
import { createDiagnosticRouter } from './diagnostics/diagnosticRouter';
import { createDriveRouter } from './drive/driveRouter';
import { createFormRouter } from './forms/formRouter';
import { batchUpdateRoute } from './forms/formRoutes';
import { createHealthRouter } from './health/healthRouter';
import { ApiError } from './http/apiError';
import { limitBodySize, limitJsonStructure } from './http/bodyLimits';
import type { AppEnv } from './http/createRouter';
import { limitBytesInFlight } from './http/limitBytesInFlight';
import { limitRequestRate } from './http/limitRequestRate';
import { logRequests } from './http/logRequests';
import { sendError } from './http/sendError';
import { createImageRouter } from './images/imageRouter';
import { createImageStore } from './images/imageStore';
import { createOAuthRouter } from './oauth/oauthRouter';
import { createGoogleCredentials } from './sessions/googleCredentials';
import { loadSession, requireSession } from './sessions/sessionMiddleware';
import { createSessionRouter, createSignInRouter } from './sessions/sessionRouters';
import { createSessionStore } from './sessions/sessionStore';
import { createSessionSweeper } from './sessions/sessionSweeper';
import { createSharingRouter } from './sharing/sharingRouter';

export interface Application {
  app: Hono<AppEnv>;
  startJobs: () => void;
  /** Stops the background jobs and closes the database. */
  close: () => Promise<void>;
}

const CORS_MAX_AGE_SECONDS = 600;

export function createApp(dependencies: AppDependencies): Application {
  const { settings, database, logger } = dependencies;
  const imageStore = createImageStore(settings.PUBLIC_URL);
  const sessionStore = createSessionStore(dependencies);
  const credentials = createGoogleCredentials(dependencies, sessionStore);
  const counts = createCountModule({
    ...dependencies,
    config: dependencies.countConfig,
    publicUrl: settings.PUBLIC_URL,
    getGoogleClients: credentials.getGoogleClients,
  });

  async function endSession(sessionId: string): Promise<void> {
    await counts.releaseSession(sessionId);
    sessionStore.deleteSession(sessionId);
  }

  const sessionDependencies = { ...dependencies, sessionStore, credentials, endSession };
  const sessionSweeper = createSessionSweeper(sessionDependencies);
  const batchPath = batchUpdateRoute.getRoutingPath();

  // A middleware applies only to the routes that are mounted after it.
  const app = new Hono<AppEnv>()
    .onError(sendError)
    .notFound((context) => sendError(new ApiError('not_found', 'No such route'), context))
    .use(logRequests(logger))
    // Cross-Origin-Opener-Policy would detach a sign-in popup from the page that opened it.
    .use(secureHeaders({ crossOriginOpenerPolicy: false }))
    .use(cors({ origin: settings.CORS_ORIGINS, maxAge: CORS_MAX_AGE_SECONDS }))
    .use((context, next) => {
      context.header('Cache-Control', 'no-store');
      return next();
    })
    .route('/', createHealthRouter(database))
    .route('/', createImageRouter(imageStore));

  app
    .use(loadSession(sessionDependencies), limitRequestRate(settings))
    .use(except(batchPath, limitBodySize(settings.MAX_BODY_BYTES), limitJsonStructure(settings)))
    .route('/', createOAuthRouter(dependencies))
    .route('/', createSignInRouter(sessionDependencies))
    .route('/', createAppLinkRouter(settings))
    .route('/', createDiagnosticRouter(logger))
    .route('/', counts.publicRouter);

  app
    .use(requireSession())
    .use(batchPath, limitBytesInFlight(settings.MAX_BATCH_BODY_BYTES))
    .use(batchPath, limitBodySize(settings.MAX_BATCH_BODY_BYTES), limitJsonStructure(settings))
    .use(listResponsesRoute.getRoutingPath(), compress())
    .route('/', createSessionRouter(sessionDependencies))
    .route('/', createFormRouter({ imageStore, maxImageBytes: settings.MAX_IMAGE_BYTES }))
    .route('/', createSharingRouter())
    .route('/', createDriveRouter())
    .route('/', counts.authenticatedRouter);

  return {
    app,
    startJobs() {
      sessionSweeper.start();
      counts.start();
    },
    async close() {
      await sessionSweeper.stop();
      counts.stop();
      database.$client.close();
    },
  };
}

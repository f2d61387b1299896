import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';

import { buildErrorResponse } from './api/errorResponses';
import { CLOUD_PROJECT } from './cloudProject';
import { createControlClient, type ControlClient } from './controlClient';
import { createControlRoutes } from './control/controlRoutes';
import { createDriveRoutes } from './drive/driveRoutes';
import { createFormsRoutes } from './forms/formsRoutes';
import { createGoogleState, type GoogleState } from './googleState';
import { createImageRoutes } from './images/imageRoutes';
import { createOAuthRoutes, OAUTH_PATHS } from './oauth/oauthRoutes';
import { createResponderRoutes } from './responder/responderRoutes';
import { addDemoAccounts } from './samples/demoAccounts';

export interface FakeGoogleOptions {
  /** The address to listen on. Defaults to loopback. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** The host in generated URLs. Defaults to `host`. */
  publicHost?: string;
  /** Besides loopback, the one origin that `redirect_uri` and `sourceUri` may have. */
  apiUrl?: string;
  /** The URL that receives Pub/Sub pushes, which is also the audience of their JWTs. */
  pushEndpoint?: string;
  /** Adds Demo Teacher, with the sample forms, and Demo Colleague. */
  hasDemoAccounts?: boolean;
}

export interface FakeGoogle {
  /** The `rootUrl` of both the Forms client and the Drive client. */
  url: string;
  clientId: string;
  clientSecret: string;
  /** The `endpoints` option of google-auth-library's `OAuth2Client`. */
  oauthEndpoints: {
    oauth2AuthBaseUrl: string;
    oauth2TokenUrl: string;
    oauth2RevokeUrl: string;
    oauth2FederatedSignonPemCertsUrl: string;
    oauth2FederatedSignonJwkCertsUrl: string;
  };
  pubsub: { topicName: string; serviceAccountEmail: string };
  control: ControlClient;
  stop: () => Promise<void>;
}

function createGoogleApp(state: GoogleState): Hono {
  return new Hono()
    .route('/', createOAuthRoutes(state))
    .route('/', createImageRoutes(state))
    .route('/v1/forms', createFormsRoutes(state))
    .route('/drive/v3', createDriveRoutes(state))
    .route('/forms/d', createResponderRoutes(state))
    .route('/control', createControlRoutes(state))
    .onError(buildErrorResponse);
}

function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('server is not listening on a TCP port');
  }
  return address.port;
}

async function stopServer(server: Server): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

export async function startFakeGoogle(options: FakeGoogleOptions = {}): Promise<FakeGoogle> {
  const { host = '127.0.0.1', port = 0, publicHost = host, apiUrl, pushEndpoint } = options;
  // Closing an idle connection can race with its reuse, which would look like an injected fault.
  const server = createServer({ keepAliveTimeout: 0 }).listen(port, host);
  await once(server, 'listening');

  const url = `http://${publicHost}:${getListeningPort(server)}`;
  const state = createGoogleState({ url, apiUrl, pushEndpoint });
  if (options.hasDemoAccounts) {
    addDemoAccounts(state);
  }
  const handleRequest = getRequestListener(createGoogleApp(state).fetch, {
    overrideGlobalObjects: false,
  });
  server.on('request', (request, response) => void handleRequest(request, response));

  const { clientId, clientSecret, topicName, serviceAccountEmail } = CLOUD_PROJECT;
  return {
    url,
    clientId,
    clientSecret,
    oauthEndpoints: {
      oauth2AuthBaseUrl: `${url}${OAUTH_PATHS.authorize}`,
      oauth2TokenUrl: `${url}${OAUTH_PATHS.token}`,
      oauth2RevokeUrl: `${url}${OAUTH_PATHS.revoke}`,
      oauth2FederatedSignonPemCertsUrl: `${url}${OAUTH_PATHS.pemKeys}`,
      oauth2FederatedSignonJwkCertsUrl: `${url}${OAUTH_PATHS.jwks}`,
    },
    pubsub: { topicName, serviceAccountEmail },
    control: createControlClient(url),
    stop: () => stopServer(server),
  };
}

import { OAuth2Client } from 'google-auth-library';
import { createRemoteJWKSet } from 'jose';

import type { GoogleEndpoints } from '../../google/googleEndpoints';
import { createPublicRouter, type PublicRouter } from '../../http/createRouter';
import type { PubsubConfig } from '../countConfig';
import { receiveNotificationRoute } from '../countRoutes';
import type { CountServices } from '../countServices';
import { requirePushToken } from './pushAuthentication';

interface NotificationOptions {
  googleEndpoints: GoogleEndpoints;
  publicUrl: string;
  pubsub: PubsubConfig;
}

export function createNotificationRouter(
  { scheduler, store }: CountServices,
  { googleEndpoints, publicUrl, pubsub }: NotificationOptions,
): PublicRouter {
  const { path } = receiveNotificationRoute;
  const { endpoints } = new OAuth2Client({ endpoints: googleEndpoints.oauth });
  const pushIdentity = {
    getSigningKey: createRemoteJWKSet(new URL(endpoints.oauth2FederatedSignonJwkCertsUrl)),
    audience: `${publicUrl}${path}`,
    serviceAccountEmail: pubsub.serviceAccountEmail,
  };
  const router = createPublicRouter();

  router.use(path, requirePushToken(pushIdentity));
  router.openapi(receiveNotificationRoute, (context) => {
    const formId = context.req.valid('json').message.attributes?.formId;
    // Pub/Sub redelivers a refused message, so one for an unknown form is acknowledged too.
    for (const row of formId ? store.listByFormId(formId) : []) {
      scheduler.markFormDue(row);
    }
    return context.body(null, 204);
  });

  return router;
}

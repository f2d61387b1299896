import type { Settings } from '../config/settings';
import { ApiError } from '../http/apiError';
import { createPublicRouter, type PublicRouter } from '../http/createRouter';

export const APP_LINK_PATH = '/app/sign-in';

/**
 * A browser shows this only if the link did not open the app. It must not forward the code to a
 * custom scheme, which any app can claim.
 */
const LANDING_PAGE_HTML = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Return to Formfold</title>
  </head>
  <body style="font: 1.1rem/1.5 system-ui; max-width: 30rem; margin: 15vh auto; padding: 1.5rem">
    <h1>Return to Formfold</h1>
    <p>This link did not open the app. Close this page and try again from Formfold.</p>
    <p>On Android, first check that “Open supported links” is on in Formfold’s app settings.</p>
  </body>
</html>`;

export function createAppLinkRouter(settings: Settings): PublicRouter {
  const { APPLE_APP_ID, ANDROID_PACKAGE_NAME, ANDROID_CERT_FINGERPRINTS } = settings;
  const router = createPublicRouter();

  router.get(APP_LINK_PATH, (context) => context.html(LANDING_PAGE_HTML));

  router.get('/.well-known/apple-app-site-association', (context) => {
    if (!APPLE_APP_ID) {
      throw new ApiError('not_found', 'APPLE_APP_ID is not set');
    }
    return context.json({
      applinks: { details: [{ appIDs: [APPLE_APP_ID], components: [{ '/': APP_LINK_PATH }] }] },
      // ASWebAuthenticationSession accepts an HTTPS callback only for a webcredentials domain.
      webcredentials: { apps: [APPLE_APP_ID] },
    });
  });

  router.get('/.well-known/assetlinks.json', (context) => {
    if (!ANDROID_PACKAGE_NAME) {
      throw new ApiError('not_found', 'ANDROID_PACKAGE_NAME is not set');
    }
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    };
    return context.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  });

  return router;
}

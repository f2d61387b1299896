import type { Context } from 'hono';

import { GoogleApiError } from '../googleApiError';
import { OAuthError } from '../oauth/oauthError';

// Reasons in upper case come from the API gateway, and those in camel case from Drive itself.
const GATEWAY_REASON_PATTERN = /^[A-Z_]+$/;

function getDriveReason({ code, reason }: GoogleApiError): string {
  if (reason === 'ACCESS_TOKEN_SCOPE_INSUFFICIENT') {
    return 'insufficientPermissions';
  }
  const defaultReasons = {
    400: 'invalid',
    401: 'authError',
    403: 'forbidden',
    404: 'notFound',
    409: 'duplicate',
    429: 'rateLimitExceeded',
    500: 'internalError',
    503: 'backendError',
  };
  return reason ?? defaultReasons[code];
}

function buildErrorBody(error: GoogleApiError, isDriveError: boolean): object {
  const { code, message, status, reason = '' } = error;
  return {
    code,
    message,
    ...(isDriveError
      ? { errors: [{ domain: 'global', reason: getDriveReason(error), message }] }
      : { status }),
    ...(GATEWAY_REASON_PATTERN.test(reason) && {
      status,
      details: [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason }],
    }),
  };
}

export function buildErrorResponse(error: Error, context: Context): Response {
  if (error instanceof OAuthError) {
    const status = error.code === 'invalid_client' ? 401 : 400;
    return context.json({ error: error.code, error_description: error.message }, status);
  }
  if (error instanceof GoogleApiError) {
    const isDriveError = context.req.path.startsWith('/drive/');
    return context.json({ error: buildErrorBody(error, isDriveError) }, error.code);
  }
  console.error(`The fake Google failed on ${context.req.method} ${context.req.path}`, error);
  return buildErrorResponse(new GoogleApiError(500), context);
}

import type { MiddlewareHandler } from 'hono';
import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';

import { ApiError } from '../../http/apiError';

export interface PushIdentity {
  getSigningKey: JWTVerifyGetKey;
  /** The push endpoint's URL, which is Pub/Sub's default audience. */
  audience: string;
  serviceAccountEmail: string;
}

async function verifyToken(token: string, identity: PushIdentity): Promise<JWTPayload> {
  try {
    const { payload } = await jwtVerify(token, identity.getSigningKey, {
      algorithms: ['RS256'],
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: identity.audience,
      requiredClaims: ['exp'],
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new ApiError('unauthorized', `The Pub/Sub token was refused with ${error.code}`);
    }
    throw error;
  }
}

export function requirePushToken(identity: PushIdentity): MiddlewareHandler {
  return async (context, next) => {
    const token = context.req.header('Authorization')?.replace(/^Bearer /i, '') ?? '';
    const claims = await verifyToken(token, identity);
    // Google signs a token with this audience for any service account that asks for one.
    if (claims.email !== identity.serviceAccountEmail || claims.email_verified !== true) {
      throw new ApiError(
        'unauthorized',
        "The Pub/Sub token's email is not the configured service account",
      );
    }
    await next();
  };
}

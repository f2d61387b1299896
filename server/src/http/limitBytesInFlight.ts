import type { MiddlewareHandler } from 'hono';

import { ApiError } from './apiError';
import type { AuthenticatedEnv } from './createRouter';

const MAX_FULL_SIZE_BODY_COUNT = 4;

/** A body stays in memory until Google answers, so the request rate alone does not bound memory. */
export function limitBytesInFlight(maxBodyBytes: number): MiddlewareHandler<AuthenticatedEnv> {
  const maxUserBytes = MAX_FULL_SIZE_BODY_COUNT * maxBodyBytes;
  const bytesByUserSub = new Map<string, number>();

  function addBytes(userSub: string, byteCount: number): number {
    const totalBytes = (bytesByUserSub.get(userSub) ?? 0) + byteCount;
    if (totalBytes === 0) {
      bytesByUserSub.delete(userSub);
    } else {
      bytesByUserSub.set(userSub, totalBytes);
    }
    return totalBytes;
  }

  return async (context, next) => {
    const userSub = context.var.session.account.sub;
    const declaredBytes = Number(context.req.header('Content-Length') ?? maxBodyBytes);
    const bodyBytes = Math.min(declaredBytes, maxBodyBytes);
    try {
      if (addBytes(userSub, bodyBytes) > maxUserBytes) {
        throw new ApiError('rate_limited', `The account has over ${maxUserBytes} bytes in flight`);
      }
      await next();
    } finally {
      addBytes(userSub, -bodyBytes);
    }
  };
}

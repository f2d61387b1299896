import type { MiddlewareHandler } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

import type { Settings } from '../config/settings';
import { ApiError } from './apiError';
import type { AppEnv } from './createRouter';

function createLimiter(requestsPerMinute: number): RateLimiterMemory {
  return new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
}

/** One IPv6 subscriber holds a whole /64 network. */
function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, 4).join(':')
    : parsedAddress.toString();
}

/**
 * A signed-in request counts against its account and never against its address, because a whole
 * school can share one address.
 */
export function limitRequestRate(settings: Settings): MiddlewareHandler<AppEnv> {
  const isTrustedProxy = proxyAddress.compile(settings.TRUSTED_PROXIES);
  const userLimiter = createLimiter(settings.REQUESTS_PER_USER_PER_MINUTE);
  const addressLimiter = createLimiter(settings.REQUESTS_PER_ADDRESS_PER_MINUTE);

  return async (context, next) => {
    const userSub = context.var.session?.account.sub;
    const limiter = userSub ? userLimiter : addressLimiter;
    const key = userSub ?? getAddressKey(proxyAddress(context.env.incoming, isTrustedProxy));
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      context.header('Retry-After', String(Math.ceil(rejection.msBeforeNext / 1000)));
      throw new ApiError('rate_limited', `More than ${limiter.points} requests in one minute`);
    }
    await next();
  };
}

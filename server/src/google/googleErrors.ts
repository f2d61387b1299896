import { z } from '@hono/zod-openapi';

import { ApiError, type ErrorCode } from '../http/apiError';

const reasonsSchema = z.array(z.object({ reason: z.string().default('') })).default([]);

const errorBodySchema = z.object({
  error: z.object({ message: z.string(), errors: reasonsSchema, details: reasonsSchema }),
});

/** Matched by shape: Google's libraries install several copies of gaxios and of its error class. */
const requestFailureSchema = z.object({
  config: z.object({ signal: z.instanceof(AbortSignal).optional() }),
  response: z.object({ status: z.int(), data: z.unknown() }).optional(),
  cause: z.unknown().optional(),
});

/** Drive reports throttling as 403, with reasons such as userRateLimitExceeded. */
const THROTTLE_REASON_PATTERN = /rate_?limit_?exceeded|dailyLimitExceeded/i;

const ERROR_CODE_BY_FORBIDDEN_REASON = new Map<string, ErrorCode>([
  ['appNotAuthorizedToFile', 'file_access_required'],
  ['ACCESS_TOKEN_SCOPE_INSUFFICIENT', 'missing_scope'],
  ['insufficientPermissions', 'missing_scope'],
  // The API is disabled in the Cloud project, which says nothing about the user's access.
  ['SERVICE_DISABLED', 'google_unavailable'],
  ['accessNotConfigured', 'google_unavailable'],
]);

function getForbiddenCode(reasons: string[]): ErrorCode {
  if (reasons.some((reason) => THROTTLE_REASON_PATTERN.test(reason))) {
    return 'rate_limited';
  }
  const [code] = reasons.flatMap((reason) => ERROR_CODE_BY_FORBIDDEN_REASON.get(reason) ?? []);
  return code ?? 'forbidden';
}

function getErrorCode(status: number, reasons: string[]): ErrorCode {
  switch (status) {
    case 400:
      return 'google_rejected';
    case 401:
      return 'unauthorized';
    case 403:
      return getForbiddenCode(reasons);
    case 404:
      return 'not_found';
    case 413:
      return 'payload_too_large';
    case 429:
      return 'rate_limited';
    default:
      return 'google_unavailable';
  }
}

function translateErrorResponse(status: number, body: unknown): ApiError {
  const googleError = errorBodySchema.safeParse(body).data?.error;
  const causes = googleError ? [...googleError.errors, ...googleError.details] : [];
  const reasons = causes.map(({ reason }) => reason);
  const message = googleError?.message ?? `Google answered with status ${status}`;
  return new ApiError(getErrorCode(status, reasons), message);
}

/** Returns the ApiError for a failed Google call, and any other error unchanged. */
export function translateGoogleError(error: unknown): unknown {
  const failure = requestFailureSchema.safeParse(error).data;
  if (!failure) {
    return error;
  }
  if (failure.cause instanceof ApiError) {
    return failure.cause;
  }
  if (failure.response) {
    return translateErrorResponse(failure.response.status, failure.response.data);
  }
  return failure.config.signal?.aborted
    ? new ApiError('google_timeout', 'Google did not answer before the deadline')
    : new ApiError('google_unavailable', 'The connection to Google failed');
}

/** Resolves to the response body of a Forms or Drive call, or rejects with an ApiError. */
export async function callGoogle<Body>(request: Promise<{ data: Body }>): Promise<Body> {
  try {
    return (await request).data;
  } catch (error) {
    throw translateGoogleError(error);
  }
}

import { z } from '@hono/zod-openapi';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'google_rejected',
    'image_rejected',
    'form_too_large',
    'sign_in_failed',
    'publish_unsupported',
    'unauthorized',
    'missing_scope',
    'file_access_required',
    'forbidden',
    'not_found',
    'revision_conflict',
    'account_mismatch',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'google_unavailable',
    'google_timeout',
  ])
  .openapi('ErrorCode');

export const apiErrorSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    requestIndex: z.int().optional().describe('Index of the batch request that was refused.'),
  })
  .openapi('ApiError');

export type ErrorCode = z.infer<typeof errorCodeSchema>;

const STATUS_BY_ERROR_CODE: Record<ErrorCode, ContentfulStatusCode> = {
  invalid_request: 400,
  google_rejected: 400,
  image_rejected: 400,
  form_too_large: 400,
  sign_in_failed: 400,
  publish_unsupported: 400,
  unauthorized: 401,
  missing_scope: 403,
  file_access_required: 403,
  forbidden: 403,
  not_found: 404,
  revision_conflict: 409,
  account_mismatch: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  google_unavailable: 502,
  google_timeout: 504,
};

/** An error that the client receives. `message` can quote form text, so only `code` is logged. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: ContentfulStatusCode;
  readonly requestIndex: number | undefined;

  constructor(code: ErrorCode, message: string, requestIndex?: number) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.requestIndex = requestIndex;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

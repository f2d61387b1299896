import type { ApiErrorCode } from '../../domain/errorCodes';

const TRANSIENT_ERROR_CODES: readonly ApiErrorCode[] = [
  'network_unreachable',
  'network_timeout',
  'rate_limited',
  'internal_error',
  'google_unavailable',
  'google_timeout',
];

/** A failed server call. `requestIndex` is the index of the batch request that Google refused. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly requestIndex: number | undefined;

  constructor(code: ApiErrorCode, message: string, requestIndex?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.requestIndex = requestIndex;
  }
}

export function hasErrorCode(error: unknown, ...codes: readonly ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same call may succeed later with no action from the user. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_ERROR_CODES);
}

import type { z } from 'zod';

const STATUS_NAMES = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  409: 'ALREADY_EXISTS',
  429: 'RESOURCE_EXHAUSTED',
  500: 'INTERNAL',
  503: 'UNAVAILABLE',
} as const;

export type ErrorStatus = keyof typeof STATUS_NAMES;

const DEFAULT_MESSAGES: Record<ErrorStatus, string> = {
  400: 'Request contains an invalid argument.',
  401: 'Request had invalid authentication credentials.',
  403: 'The caller does not have permission',
  404: 'Requested entity was not found.',
  409: 'Requested entity already exists',
  429: "Quota exceeded for quota metric 'Requests' and limit 'Requests per minute'.",
  500: 'Internal error encountered.',
  503: 'The service is currently unavailable.',
};

export class GoogleApiError extends Error {
  readonly code: ErrorStatus;
  readonly status: string;
  /** Drive's `errors[].reason`, or Forms' `details[].reason`. */
  readonly reason: string | undefined;

  constructor(code: ErrorStatus, message: string = DEFAULT_MESSAGES[code], reason?: string) {
    super(message);
    this.name = 'GoogleApiError';
    this.code = code;
    this.status = STATUS_NAMES[code];
    this.reason = reason;
  }
}

export function assertArgument(condition: unknown, message: string): asserts condition {
  if (!condition) {
    throw new GoogleApiError(400, message);
  }
}

export function parsePayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
  const result = schema.safeParse(payload);
  if (!result.success) {
    const causes = result.error.issues.map(
      ({ path, message }) => `'${path.join('.')}': ${message}`,
    );
    throw new GoogleApiError(400, `Invalid JSON payload received. At ${causes.join('; ')}`);
  }
  return result.data;
}

import type { components } from '../generated/api';

export type ApiErrorCode =
  components['schemas']['ErrorCode'] | 'network_unreachable' | 'network_timeout';

export type AppErrorCode = ApiErrorCode | 'storage_failed' | 'unexpected_error';

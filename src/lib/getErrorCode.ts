import { StorageError } from '../db/database';
import { ApiError, type ApiErrorCode } from './api/ApiError';

export type AppErrorCode = ApiErrorCode | 'storage_failed' | 'unexpected_error';

export function getErrorCode(error: unknown): AppErrorCode {
  if (error instanceof ApiError) {
    return error.code;
  }
  return error instanceof StorageError ? 'storage_failed' : 'unexpected_error';
}

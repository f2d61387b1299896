import { StorageError } from '../db/database';
import type { AppErrorCode } from '../domain/errorCodes';
import { ApiError } from './api/ApiError';

export function getErrorCode(error: unknown): AppErrorCode {
  if (error instanceof ApiError) {
    return error.code;
  }
  return error instanceof StorageError ? 'storage_failed' : 'unexpected_error';
}

import type { AppErrorCode } from '../../domain/errorCodes';

const ACCESS_ERROR_CODES: readonly AppErrorCode[] = [
  'not_found',
  'forbidden',
  'missing_scope',
  'file_access_required',
];

/** Aborts work that was in progress when the user signed out or removed the form. */
export class SyncStoppedError extends Error {
  constructor() {
    super('the forms service was stopped or the form was removed');
    this.name = 'SyncStoppedError';
  }
}

/** Whether the form was deleted or this account may no longer use it. */
export function isAccessErrorCode(errorCode: AppErrorCode): boolean {
  return ACCESS_ERROR_CODES.includes(errorCode);
}

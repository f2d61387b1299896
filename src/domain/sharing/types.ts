import type { components } from '../../generated/api';
import type { AppErrorCode } from '../errorCodes';

export type Sharing = components['schemas']['Sharing'];
export type Editor = components['schemas']['Editor'];

/** An invitation made on this device. */
export interface Invitation {
  /** Lower case. */
  email: string;
  status: 'invited' | 'failed';
  /** `null` in a failed invitation whose request never completed. */
  errorCode: AppErrorCode | null;
}

import type { CountUpdate } from '../../domain/alerts/formCount';
import type { ApiErrorCode } from '../../domain/errorCodes';

export interface PushEvent extends CountUpdate {
  formId: string;
  /** Responses that arrived since the form's previous event; 0 unless the form is registered. */
  newCount: number;
}

export interface CheckStatus {
  formId: string;
  /** Why the form is no longer checked; `null` while it is. */
  errorCode: ApiErrorCode | null;
}

/** Delivers response counts. It has one listener of each kind, and reports each arrival once. */
export interface PushChannel {
  /** Emits the current count before it resolves. Rejects with `ApiError` if it is refused. */
  register(formId: string): Promise<void>;
  /** Needs no network. */
  unregister(formId: string): Promise<void>;
  onEvent(listener: (event: PushEvent) => Promise<void>): void;
  onCheckStatus(listener: (status: CheckStatus) => void): void;
  listRegisteredFormIds(): string[];
  /** Whether `poll` has work to do even with no `liveFormIds`. */
  needsPoll(): boolean;
  /** Resolves once the listener has handled the events of registered forms and `liveFormIds`. */
  poll(liveFormIds: readonly string[]): Promise<void>;
}

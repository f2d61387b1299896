import type { AppErrorCode } from '../../domain/errorCodes';
import type { CompactResponse } from '../../domain/responses/compactResponse';

export interface ResponsesState {
  /** Whether `responses` has been read from SQLite. */
  isLoaded: boolean;
  /** Oldest first. */
  responses: readonly CompactResponse[];
  /** Whether a download of all responses has ever finished. */
  isComplete: boolean;
  /** Whether the latest download since opening has finished without an error. */
  isUpToDate: boolean;
  errorCode: AppErrorCode | null;
}

export const CLOSED_STATE: ResponsesState = {
  isLoaded: false,
  responses: [],
  isComplete: false,
  isUpToDate: false,
  errorCode: null,
};

/** `knownTotal` is the server's last count, which a finished download overrules. */
export function hasMissingResponses(state: ResponsesState, knownTotal: number): boolean {
  return !state.isComplete || (!state.isUpToDate && state.responses.length < knownTotal);
}

/** The device's record of a registration on the server. */
export interface StoredRegistration {
  registrationId: string;
  /** The server's `receivedCount` up to which events were emitted. */
  reportedCount: number;
  /** False from `unregister` until the server has deleted the registration. */
  isActive: boolean;
}

export interface ReceivedCount {
  registrationId: string;
  receivedCount: number;
}

/**
 * Totals fall when responses are deleted, so arrivals come from the rising `receivedCount`. A new
 * or reactivated registration has none: its responses predate it.
 */
export function countNewResponses(
  registration: StoredRegistration | null | undefined,
  { registrationId, receivedCount }: ReceivedCount,
): number {
  if (!registration?.isActive || registration.registrationId !== registrationId) {
    return 0;
  }
  return Math.max(receivedCount - registration.reportedCount, 0);
}

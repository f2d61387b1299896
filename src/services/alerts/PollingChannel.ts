import { Mutex } from 'async-mutex';

import {
  deleteRegistration,
  replaceRegistration,
  selectRegistrations,
} from '../../db/registrationsRepository';
import {
  countNewResponses,
  type ReceivedCount,
  type StoredRegistration,
} from '../../domain/alerts/registration';
import { ApiError, isTransientError } from '../../lib/api/ApiError';
import type { CountReport, CountsApi } from '../../lib/api/countsApi';
import type { AccountDependencies } from '../accountDependencies';
import type { CheckStatus, PushChannel, PushEvent } from './pushChannel';
import { StoredMap } from './StoredMap';

/** Keyed by `formId`; `null` once the server has deleted the registration. */
type Registrations = StoredMap<StoredRegistration | null>;

export async function openPollingChannel(
  { accountSub, database }: Pick<AccountDependencies, 'accountSub' | 'database'>,
  countsApi: CountsApi,
): Promise<PushChannel> {
  const rows = await database.runQuery((connection) => selectRegistrations(connection, accountSub));
  const registrations = new StoredMap<StoredRegistration | null>(
    database,
    rows,
    (connection, formId, registration) =>
      registration
        ? replaceRegistration(connection, { accountSub, formId }, registration)
        : deleteRegistration(connection, { accountSub, formId }),
  );
  return new PollingChannel(countsApi, registrations);
}

/** The device's registrations are authoritative: each poll reconciles the server's with them. */
class PollingChannel implements PushChannel {
  /** Serialises requests, so that a reply never describes an older set of registrations. */
  private readonly requestLock = new Mutex();
  /** Forms that the server refused to register again; only `register` retries them. */
  private readonly refusedFormIds = new Set<string>();
  private eventListener?: (event: PushEvent) => Promise<void>;
  private statusListener?: (status: CheckStatus) => void;

  constructor(
    private readonly countsApi: CountsApi,
    private readonly registrations: Registrations,
  ) {}

  register(formId: string): Promise<void> {
    return this.requestLock.runExclusive(async () => {
      await this.handleReport(await this.countsApi.createRegistration(formId));
      await this.setActive(formId, true);
      this.refusedFormIds.delete(formId);
    });
  }

  unregister(formId: string): Promise<void> {
    return this.setActive(formId, false);
  }

  onEvent(listener: (event: PushEvent) => Promise<void>): void {
    this.eventListener = listener;
  }

  onCheckStatus(listener: (status: CheckStatus) => void): void {
    this.statusListener = listener;
  }

  listRegisteredFormIds(): string[] {
    return this.registrations.listKeys((registration) => registration?.isActive === true);
  }

  needsPoll(): boolean {
    return this.registrations.listKeys((registration) => registration !== null).length > 0;
  }

  poll(liveFormIds: readonly string[]): Promise<void> {
    return this.requestLock.runExclusive(async () => {
      if (liveFormIds.length > 0 || this.listRegisteredFormIds().length > 0) {
        const reports = await this.countsApi.pollCounts(liveFormIds);
        for (const report of reports) {
          await this.handleReport(report);
        }
        await this.restoreMissingRegistrations(reports);
      }
      await this.deleteInactiveRegistrations();
    });
  }

  private async handleReport(report: CountReport): Promise<void> {
    const { formId, count, registration, errorCode } = report;
    // Stored before the event, so that a crash in between cannot repeat an alert.
    const newCount = registration ? await this.storeReceivedCount(formId, registration) : 0;
    this.statusListener?.({ formId, errorCode });
    if (count) {
      await this.eventListener?.({ ...count, formId, newCount });
    }
  }

  /** Resolves with the number of new responses. An unknown registration is stored as inactive. */
  private async storeReceivedCount(formId: string, received: ReceivedCount): Promise<number> {
    const newCount = countNewResponses(this.registrations.getValue(formId), received);
    await this.registrations.updateValue(formId, (registration) => ({
      registrationId: received.registrationId,
      reportedCount: received.receivedCount,
      isActive: registration?.isActive ?? false,
    }));
    return newCount;
  }

  /** The server deletes a session's registrations when the session expires. */
  private async restoreMissingRegistrations(reports: readonly CountReport[]): Promise<void> {
    for (const formId of this.listRegisteredFormIds()) {
      const isOnServer = reports.some((report) => report.formId === formId && report.registration);
      if (!isOnServer && !this.refusedFormIds.has(formId)) {
        await this.restoreRegistration(formId);
      }
    }
  }

  private async restoreRegistration(formId: string): Promise<void> {
    try {
      await this.handleReport(await this.countsApi.createRegistration(formId));
    } catch (error) {
      if (
        !(error instanceof ApiError) ||
        isTransientError(error) ||
        error.code === 'unauthorized'
      ) {
        throw error;
      }
      this.refusedFormIds.add(formId);
      this.statusListener?.({ formId, errorCode: error.code });
    }
  }

  private async deleteInactiveRegistrations(): Promise<void> {
    for (const [formId, registration] of this.registrations.store.getState()) {
      if (registration && !registration.isActive) {
        await this.countsApi.deleteRegistration(registration.registrationId);
        await this.registrations.updateValue(formId, () => null);
      }
    }
  }

  private setActive(formId: string, isActive: boolean): Promise<void> {
    return this.registrations.updateValue(formId, (registration) =>
      registration ? { ...registration, isActive } : null,
    );
  }
}

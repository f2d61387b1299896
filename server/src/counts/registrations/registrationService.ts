import { ApiError } from '../../http/apiError';
import type { CheckScheduler } from '../checks/checkScheduler';
import type { Registration, RegistrationRequest } from '../countSchemas';
import type { SessionForm, UserSession } from '../formKey';
import { type TimerClock, waitWithTimeout } from '../timerClock';
import type { WatchManager } from '../watches/watchManager';
import type { RegistrationStore } from './registrationStore';
import type { RegistrationRow } from './registrationTable';

interface RegistrationDependencies {
  clock: TimerClock;
  scheduler: CheckScheduler;
  store: RegistrationStore;
  /** Undefined when no Pub/Sub topic is configured. */
  watchManager: WatchManager | undefined;
}

// A watch that is not deleted expires within 7 days, so it is not worth a slow sign-out.
const WATCH_DELETION_TIMEOUT_MS = 3_000;
// The client chooses installationId, and each check writes every row of its form.
export const MAX_REGISTRATIONS_PER_USER = 500;

export function convertToRegistration(row: RegistrationRow): Registration {
  return {
    registrationId: row.registrationId,
    formId: row.formId,
    total: row.lastCount,
    receivedCount: row.receivedCount,
    checkedAt: new Date(row.checkedAt).toISOString(),
  };
}

export class RegistrationService {
  constructor(private readonly dependencies: RegistrationDependencies) {}

  async registerForm(
    session: UserSession,
    { formId, installationId }: RegistrationRequest,
  ): Promise<Registration> {
    const { scheduler, store, watchManager } = this.dependencies;
    const form = { ...session, formId };
    // The check proves that the caller can read the responses, and fixes which ones are old.
    const baseline = await scheduler.checkFormNow(form);
    this.assertCanRegister(form, installationId);
    const row = store.saveRegistration(form, installationId, baseline);
    scheduler.rescheduleForm(form);
    void watchManager?.refreshWatch(form);
    return convertToRegistration(row);
  }

  async deleteRegistration(userSub: string, registrationId: string): Promise<void> {
    await this.releaseForms(this.dependencies.store.deleteById(userSub, registrationId));
  }

  /** Call it while the session exists: deleting a watch needs the session's Google grant. */
  async releaseSession(sessionId: string): Promise<void> {
    await this.releaseForms(this.dependencies.store.deleteBySession(sessionId));
  }

  private assertCanRegister(form: SessionForm, installationId: string): void {
    const { store } = this.dependencies;
    if (!store.hasSession(form.sessionId)) {
      throw new ApiError('unauthorized', 'The session ended during the registration');
    }
    const isRepeat = store.listByForm(form).some((row) => row.installationId === installationId);
    if (!isRepeat && store.countByUser(form.userSub) >= MAX_REGISTRATIONS_PER_USER) {
      const message = `The account already has ${MAX_REGISTRATIONS_PER_USER} registrations`;
      throw new ApiError('invalid_request', message);
    }
  }

  private async releaseForms(deletedRows: RegistrationRow[]): Promise<void> {
    const { clock, scheduler, watchManager } = this.dependencies;
    for (const row of deletedRows) {
      scheduler.rescheduleForm(row);
    }
    if (watchManager) {
      const deletions = deletedRows.map((row) => watchManager.deleteUnusedWatch(row, row.watchId));
      await waitWithTimeout(clock, Promise.all(deletions), WATCH_DELETION_TIMEOUT_MS);
    }
  }
}

import type { Logger } from 'pino';

import { hasErrorCode } from '../../http/apiError';
import type { CheckScheduler } from '../checks/checkScheduler';
import { type FormKey, serializeFormKey, type SessionForm } from '../formKey';
import type { FormsGateway, Watch } from '../formsGateway';
import type { RegistrationStore } from '../registrations/registrationStore';
import type { CancelTimer, TimerClock } from '../timerClock';

interface WatchDependencies {
  clock: TimerClock;
  gateway: FormsGateway;
  logger: Logger;
  scheduler: CheckScheduler;
  store: RegistrationStore;
  topicName: string;
}

const HOUR_MS = 60 * 60_000;
// A watch lasts 7 days, so one with 6 days left was renewed a day ago.
const MIN_REMAINING_LIFETIME_MS = 6 * 24 * HOUR_MS;
// Watch calls share Google's write quota with the users' edits.
const RENEWAL_SPACING_MS = 1_000;

/** Keeps one watch per registered form. Checks run without watches, so failures are only logged. */
export class WatchManager {
  private renewalQueue: FormKey[] = [];
  private cancelRenewalTimer: CancelTimer | undefined;

  constructor(private readonly dependencies: WatchDependencies) {}

  start(): void {
    this.renewNextWatch();
  }

  stop(): void {
    this.cancelRenewalTimer?.();
  }

  /** Renews the form's watch, which also resumes a suspended one, or creates it. */
  async refreshWatch(form: SessionForm): Promise<void> {
    const { gateway, logger, store, topicName } = this.dependencies;
    try {
      const watch = (await this.renewWatch(form)) ?? (await gateway.createWatch(form, topicName));
      store.saveWatch(form, watch);
      // The last registration can have been deleted during the calls above.
      await this.deleteUnusedWatch(form, watch.id);
    } catch (error) {
      logger.warn({ error }, 'Watch refresh failed');
    }
  }

  async deleteUnusedWatch(form: SessionForm, watchId: string | null): Promise<void> {
    const { gateway, logger, store } = this.dependencies;
    const isUsed = store
      .listByFormId(form.formId)
      .some((row) => row.userSub === form.userSub || row.watchId === watchId);
    if (watchId === null || isUsed) {
      return;
    }
    try {
      await gateway.deleteWatch(form, watchId);
    } catch (error) {
      logger.warn({ error }, 'Watch deletion failed');
    }
  }

  /** Resolves to undefined if the form has no watch, or an expired one. */
  private async renewWatch(form: SessionForm): Promise<Watch | undefined> {
    const { gateway, topicName } = this.dependencies;
    // Google refuses a second watch, and the stored id is missing after a lost reply.
    const watchId = await gateway.findWatchId(form, topicName);
    if (watchId === undefined) {
      return undefined;
    }
    try {
      return await gateway.renewWatch(form, watchId);
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return undefined;
      }
      throw error;
    }
  }

  private renewNextWatch(): void {
    if (this.renewalQueue.length === 0) {
      this.renewalQueue = this.listFormsDueForRenewal();
    }
    const key = this.renewalQueue.pop();
    const form = key && this.findReadableForm(key);
    if (form) {
      void this.refreshWatch(form);
    }
    const delayMs = this.renewalQueue.length > 0 ? RENEWAL_SPACING_MS : HOUR_MS;
    this.cancelRenewalTimer = this.dependencies.clock.setTimer(
      () => this.renewNextWatch(),
      delayMs,
    );
  }

  private listFormsDueForRenewal(): FormKey[] {
    const { clock, store } = this.dependencies;
    const rows = store.listUnwatchedAfter(clock.now() + MIN_REMAINING_LIFETIME_MS);
    return [...new Map(rows.map((row) => [serializeFormKey(row), row])).values()];
  }

  private findReadableForm(key: FormKey): SessionForm | undefined {
    const { scheduler, store } = this.dependencies;
    const trackedForm = scheduler.findForm(key);
    return store.listByForm(key).find((row) => !trackedForm?.getErrorCode(row.sessionId));
  }
}

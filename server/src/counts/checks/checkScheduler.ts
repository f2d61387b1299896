import type { Logger } from 'pino';

import type { CallPriority } from '../budget/quota';
import { type FormKey, serializeFormKey, type SessionForm } from '../formKey';
import type { RegistrationStore } from '../registrations/registrationStore';
import type { TimerClock } from '../timerClock';
import { buildSnapshot } from './countSnapshot';
import { interleaveByUser } from './interleaveByUser';
import type { ListResponses, ResponseListing } from './responseLister';
import { ALERT_INTERVAL_MS, LIVE_LEASE_MS, TrackedForm } from './trackedForm';

interface SchedulerDependencies {
  clock: TimerClock;
  logger: Logger;
  store: RegistrationStore;
  listResponses: ListResponses;
}

/**
 * Checks each registered or live form when it is due. Every form has its own timer and waits for
 * budget on its own, so a slow form delays no other and nothing iterates over all forms.
 */
export class CheckScheduler {
  private readonly forms = new Map<string, TrackedForm>();
  private isStopped = false;

  constructor(private readonly dependencies: SchedulerDependencies) {}

  start(): void {
    for (const key of interleaveByUser(this.dependencies.store.listFormKeys())) {
      this.rescheduleForm(key);
    }
  }

  stop(): void {
    for (const form of this.forms.values()) {
      form.cancelScheduledCheck?.();
      form.cancelLeaseTimer?.();
    }
    this.isStopped = true;
  }

  findForm(key: FormKey): TrackedForm | undefined {
    return this.forms.get(serializeFormKey(key));
  }

  /** Call it after a form's registrations change. */
  rescheduleForm(key: FormKey): void {
    this.scheduleCheck(this.trackForm(key));
  }

  /** An interactive check. It replaces the form's next scheduled check. */
  async checkFormNow({ sessionId, ...key }: SessionForm): Promise<ResponseListing> {
    const form = this.trackForm(key);
    form.cancelScheduledCheck?.();
    try {
      return await this.checkForm(form, sessionId, 'interactive');
    } finally {
      this.scheduleCheck(form);
    }
  }

  /** Keeps the form on the live schedule. Checks it at once if it just became live. */
  async markFormLive(sessionForm: SessionForm): Promise<void> {
    const { clock, logger } = this.dependencies;
    const { sessionId } = sessionForm;
    const now = clock.now();
    const form = this.trackForm(sessionForm);
    const wasLive = form.listLiveSessionIds(now).includes(sessionId);
    form.renewLiveLease(sessionId, now);
    // A check that is still queued when the lease expires must leave the live queue.
    form.cancelLeaseTimer?.();
    form.cancelLeaseTimer = clock.setTimer(() => this.scheduleCheck(form), LIVE_LEASE_MS);
    if (wasLive) {
      return;
    }
    if (form.hasFreshSnapshot(now)) {
      this.scheduleCheck(form);
      return;
    }
    try {
      await this.checkFormNow(sessionForm);
    } catch (error) {
      logger.warn({ error }, 'First check of a live form failed');
    }
  }

  /** Gives the form one check on the live schedule. */
  markFormDue(key: FormKey): void {
    const now = this.dependencies.clock.now();
    const form = this.trackForm(key);
    const wasLive = form.getPriority(now) === 'live';
    form.recordNotification(now);
    if (!wasLive) {
      this.scheduleCheck(form);
    }
  }

  /** Resumes stopped checks, for a caller that has just read the form's responses. */
  resumeForm(sessionForm: SessionForm): void {
    const form = this.findForm(sessionForm);
    if (form?.clearError(sessionForm.sessionId)) {
      this.scheduleCheck(form);
    }
  }

  private trackForm({ userSub, formId }: FormKey): TrackedForm {
    const key = { userSub, formId };
    const form = this.findForm(key) ?? new TrackedForm(key);
    this.forms.set(serializeFormKey(key), form);
    return form;
  }

  private scheduleCheck(form: TrackedForm, minDelayMs = 0): void {
    // A check can finish after stop(), or after its form was dropped.
    if (this.isStopped || this.findForm(form.key) !== form) {
      return;
    }
    const { clock } = this.dependencies;
    const now = clock.now();
    const delayMs = Math.max(minDelayMs, form.getDueAt(now) - now);
    const controller = new AbortController();
    form.cancelScheduledCheck?.();
    const cancelTimer = clock.setTimer(
      () => void this.runScheduledCheck(form, controller.signal),
      delayMs,
    );
    form.cancelScheduledCheck = () => {
      cancelTimer();
      controller.abort();
    };
  }

  private async runScheduledCheck(form: TrackedForm, signal: AbortSignal): Promise<void> {
    const { clock, logger, store } = this.dependencies;
    const now = clock.now();
    const registeredSessionIds = store.listByForm(form.key).map((row) => row.sessionId);
    const sessionIds = [...form.listLiveSessionIds(now), ...registeredSessionIds];
    if (sessionIds.length === 0) {
      this.forms.delete(serializeFormKey(form.key));
      return;
    }
    const sessionId = sessionIds.find((candidateId) => !form.getErrorCode(candidateId));
    if (sessionId === undefined) {
      // Checks have stopped. The timer only drops the form once no session refers to it.
      this.scheduleCheck(form, ALERT_INTERVAL_MS);
      return;
    }
    // The live lease can have expired since the timer was set.
    if (form.getDueAt(now) <= now) {
      await this.checkForm(form, sessionId, form.getPriority(now), signal).catch(
        (error: unknown) => {
          if (!signal.aborted) {
            logger.warn({ error }, 'Scheduled check failed');
          }
        },
      );
    }
    if (!signal.aborted) {
      this.scheduleCheck(form);
    }
  }

  private async checkForm(
    form: TrackedForm,
    sessionId: string,
    priority: CallPriority,
    signal?: AbortSignal,
  ): Promise<ResponseListing> {
    const { clock, store, listResponses } = this.dependencies;
    try {
      const listing = await listResponses({ ...form.key, sessionId }, priority, signal);
      form.clearError(sessionId);
      // Two checks of a form can overlap. The one that started later has the newer count.
      if (listing.checkedAt >= (form.snapshot?.checkedAt ?? 0)) {
        store.saveListing(form.key, listing);
        form.recordSnapshot(buildSnapshot(listing));
      }
      return listing;
    } catch (error) {
      form.recordFailure(sessionId, error, clock.now());
      throw error;
    }
  }
}

import { ApiError, hasErrorCode } from '../../http/apiError';
import type { CancelTimer, TimerClock } from '../timerClock';
import { CallQueue } from './callQueue';
import { CALL_PRIORITIES, type CallPriority, Quota, QUOTA_WINDOW_MS } from './quota';

export interface BudgetLimits {
  projectCallsPerMinute: number;
  userCallsPerMinute: number;
}

export interface CallRequest {
  userSub: string;
  priority: CallPriority;
  /** Cancels the wait for budget. It does not cancel a call that has started. */
  signal?: AbortSignal;
}

interface QueuedCall extends CallRequest {
  grant: () => void;
}

const INTERACTIVE_WAIT_TIMEOUT_MS = 3_000;
const MAX_USER_BACKOFF_MS = 60_000;
// A 429 can mean either quota. A short project backoff keeps one user from blocking the others.
const MAX_PROJECT_BACKOFF_MS = 2_000;

/**
 * Keeps responses.list calls within the project's quota and each user's. Calls start in priority
 * order, and in arrival order within a priority. A call whose user has no quota left does not
 * block later calls, and a priority that was skipped nine times in a row gets the next call.
 */
export class CallBudget {
  private readonly projectQuota: Quota;
  private readonly userQuotas = new Map<string, Quota>();
  private readonly queues: Record<CallPriority, CallQueue<QueuedCall>> = {
    interactive: new CallQueue(),
    live: new CallQueue(),
    alert: new CallQueue(),
  };
  private cancelDispatchTimer: CancelTimer | undefined;
  private nextPruneAt = 0;

  constructor(
    private readonly clock: TimerClock,
    private readonly limits: BudgetLimits,
  ) {
    this.projectQuota = new Quota(limits.projectCallsPerMinute, MAX_PROJECT_BACKOFF_MS);
  }

  /** Runs `sendCall` when the budget allows. An interactive call waits only a few seconds. */
  async runCall<Result>(request: CallRequest, sendCall: () => Promise<Result>): Promise<Result> {
    await this.waitForGrant(request);
    try {
      const result = await sendCall();
      for (const quota of this.getQuotas(request.userSub)) {
        quota.recordSuccess();
      }
      return result;
    } catch (error) {
      if (hasErrorCode(error, 'rate_limited')) {
        for (const quota of this.getQuotas(request.userSub)) {
          quota.recordThrottle(this.clock.now());
        }
      }
      throw error;
    }
  }

  private async waitForGrant(request: CallRequest): Promise<void> {
    const queue = this.queues[request.priority];
    let cancelTimeout: CancelTimer | undefined;
    await new Promise<void>((resolve, reject) => {
      const call = { ...request, grant: resolve };
      const cancelCall = (message: string): void => {
        if (queue.deleteCall(call)) {
          reject(new ApiError('rate_limited', message));
        }
      };
      request.signal?.addEventListener('abort', () => {
        cancelCall('The wait for responses.list budget was cancelled');
      });
      if (request.priority === 'interactive') {
        cancelTimeout = this.clock.setTimer(() => {
          cancelCall(`No responses.list budget within ${INTERACTIVE_WAIT_TIMEOUT_MS} ms`);
        }, INTERACTIVE_WAIT_TIMEOUT_MS);
      }
      queue.addCall(call);
      this.dispatchCalls();
    }).finally(() => cancelTimeout?.());
  }

  private dispatchCalls(): void {
    const now = this.clock.now();
    for (let call = this.selectCall(now); call !== undefined; call = this.selectCall(now)) {
      this.queues[call.priority].deleteCall(call);
      for (const quota of this.getQuotas(call.userSub)) {
        quota.recordCall(call.priority, now);
      }
      call.grant();
    }
    this.pruneUserQuotas(now);
    this.scheduleDispatch(now);
  }

  private selectCall(now: number): QueuedCall | undefined {
    const readyCalls = this.listNextCalls(now).filter((call) => this.getAvailableAt(call) <= now);
    const starvedCall = readyCalls.findLast((call) =>
      this.getQuotas(call.userSub).some((quota) => quota.isStarved(call.priority)),
    );
    return starvedCall ?? readyCalls[0];
  }

  private scheduleDispatch(now: number): void {
    this.cancelDispatchTimer?.();
    const startTimes = this.listNextCalls(now).map((call) => this.getAvailableAt(call));
    if (startTimes.length > 0) {
      this.cancelDispatchTimer = this.clock.setTimer(
        () => {
          this.dispatchCalls();
        },
        Math.min(...startTimes) - now,
      );
    }
  }

  private listNextCalls(now: number): QueuedCall[] {
    return CALL_PRIORITIES.flatMap((priority) => this.findNextCall(priority, now) ?? []);
  }

  /** The queued call that can start first. The scan ends at the first user who has quota. */
  private findNextCall(priority: CallPriority, now: number): QueuedCall | undefined {
    const earliestStartAt = Math.max(now, this.projectQuota.getAvailableAt(priority));
    let nextCall: QueuedCall | undefined;
    let nextStartAt = Infinity;
    for (const call of this.queues[priority].iterateHeads()) {
      const startAt = this.getAvailableAt(call);
      if (startAt <= earliestStartAt) {
        return call;
      }
      if (startAt < nextStartAt) {
        nextCall = call;
        nextStartAt = startAt;
      }
    }
    return nextCall;
  }

  private getAvailableAt({ userSub, priority }: CallRequest): number {
    return Math.max(...this.getQuotas(userSub).map((quota) => quota.getAvailableAt(priority)));
  }

  private getQuotas(userSub: string): Quota[] {
    let userQuota = this.userQuotas.get(userSub);
    if (userQuota === undefined) {
      userQuota = new Quota(this.limits.userCallsPerMinute, MAX_USER_BACKOFF_MS);
      this.userQuotas.set(userSub, userQuota);
    }
    return [this.projectQuota, userQuota];
  }

  private pruneUserQuotas(now: number): void {
    if (now < this.nextPruneAt) {
      return;
    }
    this.nextPruneAt = now + QUOTA_WINDOW_MS;
    for (const [userSub, quota] of this.userQuotas) {
      if (quota.isIdle(now)) {
        this.userQuotas.delete(userSub);
      }
    }
  }
}

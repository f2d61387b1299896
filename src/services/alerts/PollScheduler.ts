import { uniq } from 'es-toolkit';

import { isLiveCountOn } from '../../domain/alerts/alertSettings';
import { getPollIntervalMs } from '../../domain/alerts/pollInterval';
import { canReachServer } from '../connectionStore';
import { getRetryDelayMs } from '../sync/backoff';
import { type AlertsContext, findForm } from './alertsContext';

// Shorter than the sync backoff's limit, so that a live count recovers soon after an outage.
const MAX_POLL_RETRY_DELAY_MS = 30_000;

/** Decides when the channel is polled, and for which forms. */
export class PollScheduler {
  private readonly watches = new Set<{ localId: string }>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failedPollCount = 0;
  private isPolling = false;
  private isStopped = false;
  private isBackgroundPollEnabled: boolean | null = null;

  /** `updateDevice` runs after each poll, including one that failed or was skipped offline. */
  constructor(
    private readonly context: AlertsContext,
    private readonly updateDevice: () => Promise<void>,
  ) {}

  watchForm(localId: string): () => void {
    const watch = { localId };
    this.watches.add(watch);
    this.restartPolling();
    return () => {
      this.watches.delete(watch);
    };
  }

  /** Resets the backoff and polls now, if there is anything to poll. */
  restartPolling(): void {
    this.failedPollCount = 0;
    this.startTimer(this.getIntervalMs() === null ? null : 0);
  }

  async pollCounts(): Promise<void> {
    try {
      await this.context.channel.poll(this.listLiveFormIds());
    } finally {
      await this.updateDevice();
    }
  }

  async updateBackgroundPoll(): Promise<void> {
    const isEnabled = !this.isStopped && this.context.channel.needsPoll();
    if (isEnabled !== this.isBackgroundPollEnabled) {
      this.isBackgroundPollEnabled = isEnabled;
      await this.context.device.setBackgroundPollEnabled(isEnabled);
    }
  }

  stopPolling(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private startTimer(delayMs: number | null): void {
    clearTimeout(this.timer);
    // A running poll starts the next timer itself.
    if (delayMs !== null && !this.isPolling && !this.isStopped) {
      this.timer = setTimeout(() => void this.runScheduledPoll(), delayMs);
    }
  }

  private async runScheduledPoll(): Promise<void> {
    const { connectionStore, diagnostics } = this.context;
    this.isPolling = true;
    try {
      const isServerReachable = canReachServer(connectionStore.getState());
      await (isServerReachable ? this.pollCounts() : this.updateDevice());
      this.failedPollCount = 0;
    } catch (error) {
      this.failedPollCount += 1;
      if (this.failedPollCount === 1) {
        diagnostics.reportFailure('sync', error);
      }
    }
    this.isPolling = false;
    this.startTimer(this.getNextDelayMs());
  }

  private getNextDelayMs(): number | null {
    const intervalMs = this.getIntervalMs();
    if (intervalMs === null || this.failedPollCount === 0) {
      return intervalMs;
    }
    return Math.min(getRetryDelayMs(this.failedPollCount), MAX_POLL_RETRY_DELAY_MS);
  }

  private getIntervalMs(): number | null {
    const { channel, connectionStore, device, settings } = this.context;
    const connection = connectionStore.getState();
    return getPollIntervalMs({
      isServerReachable: canReachServer(connection),
      isForeground: connection.isForeground,
      keepsAppRunning: device.liveCount.keepsAppRunning,
      hasLiveCount: settings.listKeys(isLiveCountOn).length > 0,
      hasWatchedForm: this.watches.size > 0,
      hasRegistration: channel.needsPoll(),
    });
  }

  private listLiveFormIds(): string[] {
    const { connectionStore, settings } = this.context;
    const visibleWatches = connectionStore.getState().isForeground ? [...this.watches] : [];
    const watchedLocalIds = visibleWatches.map(({ localId }) => localId);
    return uniq([...watchedLocalIds, ...settings.listKeys(isLiveCountOn)]).flatMap(
      (localId) => findForm(this.context, 'localId', localId)?.formId ?? [],
    );
  }
}

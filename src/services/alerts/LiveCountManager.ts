import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';

import type { LiveCountContent } from '../../lib/device/alerts/types';
import { buildLiveCountContent } from './alertContent';
import { type AlertsContext, findForm, updateSettings } from './alertsContext';

/** Keeps the device's live counts and the stored toggles in agreement. */
export class LiveCountManager {
  /** Without it, `reconcileCounts` would end a started count whose id is not yet stored. */
  private readonly lock = new Mutex();
  /** By `localId`: arrivals since the live count started or the app was last opened. */
  private readonly newCounts = new Map<string, number>();
  private readonly displayedContents = new Map<string, LiveCountContent>();

  constructor(private readonly context: AlertsContext) {}

  addNewCount(localId: string, newCount: number): void {
    this.newCounts.set(localId, (this.newCounts.get(localId) ?? 0) + newCount);
  }

  resetNewCounts(): void {
    this.newCounts.clear();
  }

  startCount(localId: string): Promise<void> {
    const { connectionStore, device, settings, statusStore } = this.context;
    return this.lock.runExclusive(async () => {
      this.newCounts.delete(localId);
      const content = this.buildContent(localId);
      if (!content || settings.getValue(localId)?.liveCountId) {
        return;
      }
      // The user left during the registration, and both systems refuse a background start.
      if (!connectionStore.getState().isForeground) {
        await updateSettings(this.context, localId, { wasLiveCountEnded: true });
        return;
      }
      const liveCountId = await device.liveCount.start(content);
      this.displayedContents.set(localId, content);
      statusStore.setState({ isLiveCountBlocked: liveCountId === null });
      await updateSettings(this.context, localId, { liveCountId, wasLiveCountEnded: false });
    });
  }

  endCount(localId: string): Promise<void> {
    const { device, settings } = this.context;
    return this.lock.runExclusive(async () => {
      const liveCountId = settings.getValue(localId)?.liveCountId;
      if (liveCountId) {
        await device.liveCount.end(liveCountId);
      }
      await updateSettings(this.context, localId, { liveCountId: null, wasLiveCountEnded: false });
    });
  }

  /** Redraws the running counts, records those that ended, and ends those that no form owns. */
  reconcileCounts(): Promise<void> {
    const { device, settings } = this.context;
    return this.lock.runExclusive(async () => {
      const unownedIds = new Set(await device.liveCount.listRunningIds());
      for (const [localId, { liveCountId }] of settings.store.getState()) {
        if (liveCountId === null) {
          continue;
        }
        const isRunning = unownedIds.delete(liveCountId);
        await (isRunning
          ? this.redrawCount(localId, liveCountId)
          : updateSettings(this.context, localId, { liveCountId: null, wasLiveCountEnded: true }));
      }
      for (const liveCountId of unownedIds) {
        await device.liveCount.end(liveCountId);
      }
    });
  }

  private async redrawCount(localId: string, liveCountId: string): Promise<void> {
    const content = this.buildContent(localId);
    if (content && !isEqual(content, this.displayedContents.get(localId))) {
      await this.context.device.liveCount.update(liveCountId, content);
      this.displayedContents.set(localId, content);
    }
  }

  private buildContent(localId: string): LiveCountContent | undefined {
    const form = findForm(this.context, 'localId', localId);
    const count = this.context.counts.getValue(localId);
    return form && count && buildLiveCountContent(form, count, this.newCounts.get(localId) ?? 0);
  }
}

import { hasToggleOn } from '../../domain/alerts/alertSettings';
import { type AlertsContext, findForm, updateSettings } from './alertsContext';
import type { LiveCountManager } from './LiveCountManager';

export type ToggleName = 'alerts' | 'liveCount';

/** Applies the toggles. A form is registered exactly while one of its two toggles is on. */
export class ToggleManager {
  /** `turnOnToggle` calls in progress. Deleting an entry cancels its call. */
  private readonly pendingRequests = new Set<{ localId: string }>();

  constructor(
    private readonly context: AlertsContext,
    private readonly liveCounts: LiveCountManager,
  ) {}

  async turnOnToggle(localId: string, toggleName: ToggleName): Promise<void> {
    const formId = findForm(this.context, 'localId', localId)?.formId;
    if (!formId) {
      throw new Error(`form ${localId} has no formId`);
    }
    const request = { localId };
    this.pendingRequests.add(request);
    try {
      if (await this.requestPermission()) {
        await this.context.channel.register(formId);
        if (this.pendingRequests.has(request)) {
          await this.applyToggle(localId, toggleName, true);
        }
      }
    } finally {
      this.pendingRequests.delete(request);
      await this.unregisterUnusedForms();
    }
  }

  async turnOffToggle(localId: string, toggleName: ToggleName): Promise<void> {
    await this.applyToggle(localId, toggleName, false);
    await this.unregisterUnusedForms();
  }

  turnOffAllForms(): Promise<void> {
    return this.turnOffForms(this.listActiveLocalIds());
  }

  turnOffRemovedForms(): Promise<void> {
    return this.turnOffForms(
      this.listActiveLocalIds().filter((localId) => !findForm(this.context, 'localId', localId)),
    );
  }

  async unregisterUnusedForms(): Promise<void> {
    const { channel } = this.context;
    for (const formId of channel.listRegisteredFormIds()) {
      const form = findForm(this.context, 'formId', formId);
      if (!form || !this.listActiveLocalIds().includes(form.localId)) {
        await channel.unregister(formId);
      }
    }
  }

  /** Reads what the user may have changed in the system settings. */
  async refreshPermission(): Promise<void> {
    const { device, settings, statusStore } = this.context;
    const permission = await device.notifications.getPermission();
    const enabledLocalIds = settings.listKeys(hasToggleOn);
    // Android reports a refused or revoked permission as undetermined while it may ask again.
    const wasRequested = statusStore.getState().isPermissionDenied || enabledLocalIds.length > 0;
    const isPermissionDenied =
      permission === 'undetermined' ? wasRequested : permission === 'denied';
    statusStore.setState({ isPermissionDenied, isLiveCountBlocked: false });
    if (isPermissionDenied) {
      await this.turnOffForms(enabledLocalIds);
    }
  }

  private async requestPermission(): Promise<boolean> {
    const isGranted = await this.context.device.notifications.requestPermission();
    this.context.statusStore.setState({ isPermissionDenied: !isGranted });
    return isGranted;
  }

  private applyToggle(localId: string, toggleName: ToggleName, isOn: boolean): Promise<void> {
    if (toggleName === 'alerts') {
      return updateSettings(this.context, localId, { isAlertOn: isOn });
    }
    return isOn ? this.liveCounts.startCount(localId) : this.liveCounts.endCount(localId);
  }

  private async turnOffForms(localIds: readonly string[]): Promise<void> {
    for (const request of this.pendingRequests) {
      if (localIds.includes(request.localId)) {
        this.pendingRequests.delete(request);
      }
    }
    for (const localId of localIds) {
      await this.applyToggle(localId, 'liveCount', false);
      await this.applyToggle(localId, 'alerts', false);
    }
    await this.unregisterUnusedForms();
  }

  private listActiveLocalIds(): string[] {
    const pendingLocalIds = [...this.pendingRequests].map(({ localId }) => localId);
    return [...this.context.settings.listKeys(hasToggleOn), ...pendingLocalIds];
  }
}

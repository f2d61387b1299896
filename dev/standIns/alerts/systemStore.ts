import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  LiveCountContent,
  NotificationPermission,
  ResponseAlert,
} from '../../../src/lib/device/alerts/types';

export const SYSTEM_STORAGE_KEY = 'preview.system';

/** What a phone's operating system would hold. It outlives a reload, as that outlives the app. */
export interface SystemState {
  permission: NotificationPermission;
  /** Newest first. */
  alerts: ResponseAlert[];
  /** By live count id. */
  liveCounts: Record<string, LiveCountContent>;
  /** A tap that the app has not yet handled. */
  tappedLocalId: string | null;
  /** The system screen that covers the app. */
  openScreen: 'lockScreen' | 'settings' | null;
}

export type SystemStore = StoreApi<SystemState>;

export function createSystemStore(): SystemStore {
  const store = createStore<SystemState>(() => ({
    permission: 'undetermined',
    alerts: [],
    liveCounts: {},
    tappedLocalId: null,
    ...JSON.parse(localStorage.getItem(SYSTEM_STORAGE_KEY) ?? '{}'),
    openScreen: null,
  }));
  store.subscribe((state) => localStorage.setItem(SYSTEM_STORAGE_KEY, JSON.stringify(state)));
  return store;
}

export function tapForm(store: SystemStore, localId: string): void {
  store.setState(({ alerts }) => ({
    alerts: alerts.filter((alert) => alert.localId !== localId),
    tappedLocalId: localId,
    openScreen: null,
  }));
}

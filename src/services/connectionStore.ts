import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectionState {
  isOnline: boolean;
  isForeground: boolean;
  /** The server refused the session token; cleared by the next sign-in. */
  isSessionExpired: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(
  initialState: Partial<ConnectionState> = {},
): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    isOnline: true,
    isForeground: true,
    isSessionExpired: false,
    ...initialState,
  }));
}

export function canReachServer(state: ConnectionState): boolean {
  return state.isOnline && !state.isSessionExpired;
}

import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import { canReachServer, type ConnectionState } from '../services/connectionStore';

export function useConnection(): ConnectionState {
  return useStore(useServices().connectionStore);
}

/** False while offline or while the sign-in is expired. */
export function useCanReachServer(): boolean {
  return useStore(useServices().connectionStore, canReachServer);
}

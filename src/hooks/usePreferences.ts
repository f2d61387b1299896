import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import type { Preferences } from '../db/preferencesRepository';

export function usePreferences(): Preferences {
  return useStore(useServices().preferences.store);
}

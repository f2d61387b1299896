import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../../db/database';
import {
  type Preferences,
  replacePreferences,
  selectPreferences,
} from '../../db/preferencesRepository';

type PreferenceChanges = Partial<Pick<Preferences, 'appearance' | 'isDiagnosticsEnabled'>>;

export interface PreferencesService {
  store: StoreApi<Preferences>;
  /** The store changes once the write has committed. */
  updatePreferences(changes: PreferenceChanges): Promise<void>;
}

export async function createPreferencesService(database: Database): Promise<PreferencesService> {
  const initialPreferences =
    (await database.runQuery(selectPreferences)) ?? (await createDefaultPreferences(database));
  const store = createStore(() => initialPreferences);
  const mutex = new Mutex();

  return {
    store,
    updatePreferences: (changes) =>
      mutex.runExclusive(async () => {
        const preferences = { ...store.getState(), ...changes };
        await database.runTransaction((connection) => replacePreferences(connection, preferences));
        store.setState(preferences);
      }),
  };
}

async function createDefaultPreferences(database: Database): Promise<Preferences> {
  const preferences: Preferences = {
    appearance: 'system',
    isDiagnosticsEnabled: true,
    installationId: uuid.v4(),
    diagnosticsId: uuid.v4(),
  };
  await database.runTransaction((connection) => replacePreferences(connection, preferences));
  return preferences;
}

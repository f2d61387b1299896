import { type Database, openDatabase } from '../db/database';
import { createApiClient } from '../lib/api/apiClient';
import { createSessionApi } from '../lib/api/sessionApi';
import type { DeviceServices } from '../lib/device/deviceServices';
import { type AccountServices, startAccountServices } from './accountServices';
import { type ConnectionStore, createConnectionStore } from './connectionStore';
import {
  createDiagnosticsService,
  type DiagnosticsService,
} from './diagnostics/diagnosticsService';
import {
  createPreferencesService,
  type PreferencesService,
} from './preferences/preferencesService';
import { createSessionService, type SessionService } from './session/sessionService';
import { openSessionStorage } from './session/sessionStorage';

const DATABASE_NAME = 'formfold.db';

/** The services that exist for the life of the process. */
export interface AppServices {
  device: DeviceServices;
  database: Database;
  connectionStore: ConnectionStore;
  preferences: PreferencesService;
  diagnostics: DiagnosticsService;
  session: SessionService<AccountServices>;
}

export type ServicesLoader = () => Promise<AppServices>;

/**
 * The UI and the background poll share one loader, and so one database connection and one queue.
 * A failed start is tried again by the next call.
 */
export function createServicesLoader(device: DeviceServices): ServicesLoader {
  let servicesPromise: Promise<AppServices> | null = null;
  return () => {
    servicesPromise ??= startAppServices(device).catch((error: unknown) => {
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  };
}

/** Reads local storage only, so that a signed-in user can launch offline. */
async function startAppServices(device: DeviceServices): Promise<AppServices> {
  const baseUrl = device.apiUrl;
  const connectionStore = createConnectionStore();
  device.status.addOnlineListener((isOnline) => connectionStore.setState({ isOnline }));
  device.status.addForegroundListener((isForeground) => connectionStore.setState({ isForeground }));

  const [database, storage] = await Promise.all([
    device.openSqlConnection(DATABASE_NAME).then(openDatabase),
    openSessionStorage(device.secureStore),
  ]);
  const preferences = await createPreferencesService(database);
  const diagnostics = createDiagnosticsService({
    apiClient: createApiClient({ baseUrl }),
    deviceInfo: device.info,
    preferencesStore: preferences.store,
    connectionStore,
  });
  const session = await createSessionService({
    storage,
    sessionApi: createSessionApi(baseUrl),
    authBrowser: device.authBrowser,
    connectionStore,
    diagnostics,
    startServices: (accountSub, tokenSource) =>
      startAccountServices({
        accountSub,
        database,
        connectionStore,
        diagnostics,
        device,
        apiClient: createApiClient({ baseUrl, ...tokenSource }),
        installationId: preferences.store.getState().installationId,
      }),
  });

  return { device, database, connectionStore, preferences, diagnostics, session };
}

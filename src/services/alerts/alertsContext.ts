import { createStore, type StoreApi } from 'zustand/vanilla';

import { replaceAlertSettings, selectAlertSettings } from '../../db/alertSettingsRepository';
import { replaceFormCount, selectFormCounts } from '../../db/formCountsRepository';
import { type AlertSettings, DEFAULT_ALERT_SETTINGS } from '../../domain/alerts/alertSettings';
import { type CountUpdate, type FormCount, mergeCount } from '../../domain/alerts/formCount';
import type { ApiErrorCode } from '../../domain/errorCodes';
import type { CountsApi } from '../../lib/api/countsApi';
import type { AlertDevice } from '../../lib/device/alerts/types';
import type { AccountDependencies } from '../accountDependencies';
import type { FormsService, FormSummary } from '../forms/types';
import type { PushChannel } from './pushChannel';
import { StoredMap } from './StoredMap';

/** What the system and the server refuse. It is not stored. */
export interface AlertStatus {
  isPermissionDenied: boolean;
  /** Live Activities are off in the system settings. */
  isLiveCountBlocked: boolean;
  /** Why the server has stopped checking a form, by `localId`. */
  checkErrorCodes: Readonly<Record<string, ApiErrorCode | null>>;
}

export interface AlertsDependencies extends AccountDependencies {
  forms: Pick<FormsService, 'listStore'>;
  device: AlertDevice;
  channel: PushChannel;
  countsApi: Pick<CountsApi, 'getResponseCount'>;
}

/** The state that the parts of the alerts service share. Both maps are keyed by `localId`. */
export interface AlertsContext extends AlertsDependencies {
  counts: StoredMap<FormCount>;
  settings: StoredMap<AlertSettings>;
  statusStore: StoreApi<AlertStatus>;
}

export async function loadAlertsContext(dependencies: AlertsDependencies): Promise<AlertsContext> {
  const { accountSub, database } = dependencies;
  const [counts, settings] = await database.runQuery((connection) =>
    Promise.all([
      selectFormCounts(connection, accountSub),
      selectAlertSettings(connection, accountSub),
    ]),
  );
  return {
    ...dependencies,
    counts: new StoredMap(database, counts, replaceFormCount),
    settings: new StoredMap(database, settings, replaceAlertSettings),
    statusStore: createStore<AlertStatus>(() => ({
      isPermissionDenied: false,
      isLiveCountBlocked: false,
      checkErrorCodes: {},
    })),
  };
}

export function findForm(
  { forms }: AlertsContext,
  idName: 'localId' | 'formId',
  id: string,
): FormSummary | undefined {
  return forms.listStore.getState().summaries.find((summary) => summary[idName] === id);
}

export function storeCount(
  { counts }: AlertsContext,
  localId: string,
  update: CountUpdate,
): Promise<void> {
  return counts.updateValue(localId, (count) => mergeCount(count, update));
}

export function updateSettings(
  { settings }: AlertsContext,
  localId: string,
  changes: Partial<AlertSettings>,
): Promise<void> {
  return settings.updateValue(localId, (oldSettings = DEFAULT_ALERT_SETTINGS) => ({
    ...oldSettings,
    ...changes,
  }));
}

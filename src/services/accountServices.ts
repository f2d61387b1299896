import type { ApiClient } from '../lib/api/apiClient';
import { createFormsApi } from '../lib/api/formsApi';
import type { DeviceServices } from '../lib/device/deviceServices';
import type { AccountDependencies } from './accountDependencies';
import { type AlertsService, createAlertsService } from './alerts/alertsService';
import { createFormsService } from './forms/formsService';
import type { FormsService } from './forms/types';
import { createResponsesService, type ResponsesService } from './responses/responsesService';

/** The services that exist while one account is signed in. */
export interface AccountServices {
  apiClient: ApiClient;
  forms: FormsService;
  responses: ResponsesService;
  alerts: AlertsService;
  /** Stops all work, ends live counts and clears cached responses. Forms and their ops are kept. */
  close(): Promise<void>;
}

interface AccountServicesOptions extends AccountDependencies {
  apiClient: ApiClient;
  device: DeviceServices;
  installationId: string;
}

export async function startAccountServices({
  apiClient,
  device,
  installationId,
  ...dependencies
}: AccountServicesOptions): Promise<AccountServices> {
  const forms = await createFormsService({ ...dependencies, formsApi: createFormsApi(apiClient) });
  const responses = createResponsesService({ ...dependencies, apiClient, forms });
  const alerts = await createAlertsService({
    ...dependencies,
    apiClient,
    forms,
    installationId,
    device: device.alerts,
  });

  return {
    apiClient,
    forms,
    responses,
    alerts,
    async close() {
      forms.stop();
      await Promise.all([alerts.close(), responses.close()]);
      device.fileSharing.deleteSharedFiles();
    },
  };
}

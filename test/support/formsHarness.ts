import { openDatabase } from '../../src/db/database';
import type { ApiErrorCode } from '../../src/domain/errorCodes';
import type { Form } from '../../src/domain/forms/types';
import { buildBatchRequests } from '../../src/domain/ops/buildBatchRequests';
import type { FormEdit } from '../../src/domain/ops/types';
import { ApiError } from '../../src/lib/api/ApiError';
import { createConnectionStore } from '../../src/services/connectionStore';
import { createFormsService } from '../../src/services/forms/formsService';
import { type ApiMethod, createFakeFormsApi, FakeFormsServer } from './fakeFormsApi';
import { buildForm } from './formBuilders';
import { createTestConnection } from './testDatabase';

type Interceptor = (execute: () => unknown) => unknown;

/** The real forms service on real SQLite and the fake Google's model. Call `forms.stop()` after. */
export async function createFormsHarness({
  server = new FakeFormsServer(),
  connection = createTestConnection(),
  isOnline = true,
} = {}) {
  const database = await openDatabase(connection);
  const connectionStore = createConnectionStore({ isOnline });
  const calls: ApiMethod[] = [];
  const reportedErrors: unknown[] = [];
  const interceptors: Partial<Record<ApiMethod, Interceptor[]>> = {};

  const formsApi = createFakeFormsApi(server, async (method, execute) => {
    calls.push(method);
    const interceptor = interceptors[method]?.shift();
    return interceptor ? interceptor(execute) : execute();
  });
  const diagnostics = {
    reportFailure: (_area: string, error: unknown) => void reportedErrors.push(error),
  };
  const startService = (accountSub = 'account-1') =>
    createFormsService({ accountSub, database, connectionStore, diagnostics, formsApi });

  const harness = {
    server,
    connection,
    database,
    connectionStore,
    calls,
    reportedErrors,
    forms: await startService(),

    /** Stops the service and starts another on the same database. */
    async restart(accountSub?: string) {
      harness.forms.stop();
      harness.forms = await startService(accountSub);
    },

    setOnline: (isOnline: boolean) => connectionStore.setState({ isOnline }),

    countCalls: (method: ApiMethod) => calls.filter((call) => call === method).length,

    interceptNextCall(method: ApiMethod, interceptor: Interceptor) {
      (interceptors[method] ??= []).push(interceptor);
    },

    failNextCalls(method: ApiMethod, errorCode: ApiErrorCode, callCount = 1) {
      for (let index = 0; index < callCount; index++) {
        harness.interceptNextCall(method, () => {
          throw new ApiError(errorCode, 'injected failure');
        });
      }
    },

    /** The server executes the call, and the app gets a timeout. */
    loseNextReply(method: ApiMethod) {
      harness.interceptNextCall(method, (execute) => {
        execute();
        throw new ApiError('network_timeout', 'injected lost reply');
      });
    },

    /** The server executes the call at once; the reply arrives when the result is called. */
    delayNextReply(method: ApiMethod) {
      let deliverReply = () => {};
      const delivery = new Promise<void>((resolve) => (deliverReply = resolve));
      harness.interceptNextCall(method, async (execute) => {
        const reply = execute();
        await delivery;
        return reply;
      });
      return deliverReply;
    },

    /** Stores a form at Google and fetches it to the device. */
    async addSyncedForm(overrides: Partial<Form> = {}) {
      const formId = server.importForm(buildForm(overrides));
      const localId = await harness.forms.addDriveFile(server.getDriveFile(formId));
      await harness.forms.refreshForm(localId);
      calls.length = 0;
      return {
        formId,
        localId,
        getState: () => harness.forms.getFormStore(localId).getState(),
        getRemoteForm: () => server.getForm(formId),
        editLocally: (edit: FormEdit) => harness.forms.editForm(localId, edit),
        editRemotely(edit: FormEdit) {
          const form = server.getForm(formId);
          server.editForm(formId, buildBatchRequests(form, edit(form)));
        },
        syncNow: () => harness.forms.syncNow(localId),
      };
    },
  };
  return harness;
}

export type FormsHarness = Awaited<ReturnType<typeof createFormsHarness>>;
export type SyncedForm = Awaited<ReturnType<FormsHarness['addSyncedForm']>>;

import createClient from 'openapi-fetch';

import { openDatabase } from '../../../src/db/database';
import type { ApiErrorCode } from '../../../src/domain/errorCodes';
import type { FormResponse } from '../../../src/domain/forms/types';
import { getSubmittedAt } from '../../../src/domain/responses/responseOrder';
import type { paths } from '../../../src/generated/api';
import type { FormState } from '../../../src/services/forms/types';
import { createResponsesService } from '../../../src/services/responses/responsesService';
import { buildForm } from '../../support/formBuilders';
import { buildResponse } from '../../support/responseBuilders';
import { createTestConnection } from '../../support/testDatabase';

export const LOCAL_ID = 'local-1';
const PAGE_SIZE = 2;

/** Runs before a request is answered. An error code that it returns fails the request. */
type RequestHook = () => ApiErrorCode | void | Promise<void>;

/** The real service on SQLite, with a server that lists `responseNumbers` in the order given. */
export async function createResponsesHarness(...responseNumbers: number[]) {
  const connection = createTestConnection();
  const database = await openDatabase(connection);
  const server = {
    responses: responseNumbers.map((number): FormResponse => buildResponse(number)),
    /** One is consumed per request. */
    requestHooks: [] as (RequestHook | null)[],
    /** The scope of each download that was started. */
    downloads: [] as ('new' | 'all')[],
  };

  const forms = {
    loadForm: async () => ({ formId: 'form-1', baseForm: buildForm() }) as FormState,
    refreshForm: jest.fn(),
  };

  async function handleRequest(request: Request) {
    const { submittedSince, pageToken } = Object.fromEntries(new URL(request.url).searchParams);
    if (!pageToken) {
      server.downloads.push(submittedSince ? 'new' : 'all');
    }
    const code = await server.requestHooks.shift()?.();
    if (code) {
      return Response.json({ code, message: code }, { status: 500 });
    }
    const matches = server.responses.filter(
      (response) => !submittedSince || getSubmittedAt(response) >= Date.parse(submittedSince),
    );
    const endIndex = Number(pageToken ?? 0) + PAGE_SIZE;
    const nextPageToken = endIndex < matches.length ? String(endIndex) : undefined;
    return Response.json({
      responses: matches.slice(endIndex - PAGE_SIZE, endIndex),
      nextPageToken,
    });
  }

  async function startService(accountSub = 'teacher', localId = LOCAL_ID) {
    await connection.runAsync(
      `INSERT OR IGNORE INTO forms (local_id, account_sub, summary_json, metadata_json) VALUES (?, ?, '{}', '{}')`,
      [localId, accountSub],
    );
    const service = createResponsesService({
      accountSub,
      database,
      apiClient: createClient<paths>({ baseUrl: 'http://api.test', fetch: handleRequest }),
      forms,
    });
    const getState = service.getStore(localId).getState;
    return {
      service,
      getState,
      closeResponses: service.openResponses(localId),
      refreshResponses: () => service.refreshResponses(localId),
      listCachedNumbers: () =>
        getState().responses.map(({ responseId }) => Number(responseId.replace('response-', ''))),
    };
  }

  const app = await startService();
  return {
    ...app,
    connection,
    forms,
    server,
    startService,
    async watchResponses(scope: 'new' | 'all' = 'all') {
      const stopWatching = app.service.watchResponses(LOCAL_ID, scope);
      await advanceTime(0);
      return stopWatching;
    },
    /** Reports the count of `countedResponses`, as a poll of the server would. */
    async reportCount(countedResponses = server.responses) {
      const lastSubmittedAt = Math.max(...countedResponses.map(getSubmittedAt));
      const total = countedResponses.length;
      app.service.reportCount(LOCAL_ID, {
        total,
        lastSubmittedAt,
        checkedAt: Date.now(),
        recentArrivals: [],
      });
      await advanceTime(0);
    },
    listStoredLocalIds: () =>
      connection.getAllAsync(
        'SELECT local_id FROM responses UNION SELECT local_id FROM response_cursors',
        [],
      ),
  };
}

/** Needs fake timers. With 0 it runs everything that waits for no timer. */
export function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function setUpFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());
}

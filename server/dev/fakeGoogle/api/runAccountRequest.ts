import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

import type { Account } from '../accounts';
import type { Fault, LoggedRequest } from '../control/controlSchemas';
import { GoogleApiError } from '../googleApiError';

const MAX_LOGGED_REQUEST_COUNT = 5_000;

export interface HttpEnv {
  Bindings: HttpBindings;
}

export type HttpContext = Context<HttpEnv>;

function consumeFault(account: Account, method: LoggedRequest['method']): Fault | undefined {
  const fault = account.faults.find(
    (candidate) => candidate.count > 0 && [method, '*'].includes(candidate.method),
  );
  if (!fault) {
    return undefined;
  }
  if (fault.skipCount > 0) {
    fault.skipCount -= 1;
    return undefined;
  }
  fault.count -= 1;
  return fault;
}

async function waitForDisconnect({ env }: HttpContext): Promise<Response> {
  if (!env.incoming.socket.destroyed) {
    await once(env.outgoing, 'close');
  }
  return new Response();
}

/** Runs `execute` under the account's latency and injected faults, and logs the request. */
export async function runAccountRequest(
  context: HttpContext,
  account: Account,
  request: Pick<LoggedRequest, 'method' | 'formId' | 'body'>,
  execute: () => Promise<object | undefined>,
): Promise<Response> {
  const loggedRequest: LoggedRequest = { ...request, query: context.req.query() };
  account.requestLog.push(loggedRequest);
  account.requestLog.splice(0, account.requestLog.length - MAX_LOGGED_REQUEST_COUNT);

  const { effect, message, reason } = consumeFault(account, request.method) ?? {};
  if (account.settings.latencyMs) {
    await delay(account.settings.latencyMs);
  }
  if (effect === 'hang') {
    return waitForDisconnect(context);
  }

  let result: object | undefined;
  try {
    if (typeof effect === 'number') {
      throw new GoogleApiError(effect, message, reason);
    }
    result = await execute();
  } catch (error) {
    loggedRequest.status = error instanceof GoogleApiError ? error.code : 500;
    throw error;
  }
  loggedRequest.status = result ? 200 : 204;

  if (effect === 'commitThenHang') {
    return waitForDisconnect(context);
  }
  if (effect === 'loseReply') {
    context.env.incoming.socket.destroy();
  }
  return result ? context.json(result) : context.body(null, 204);
}

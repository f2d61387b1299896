import type { Handler } from 'hono';

import type { FormFile } from '../drive/formFiles';
import { GoogleApiError } from '../googleApiError';
import type { GoogleState } from '../googleState';
import type { Grant } from '../oauth/tokens';
import {
  assertScopes,
  authenticateRequest,
  authorizeDriveAccess,
  authorizeFormAccess,
} from './accessChecks';
import { METHOD_RULES, type ApiMethod } from './methods';
import { selectFields } from './partialResponse';
import { consumeQuota } from './quotas';
import { runAccountRequest, type HttpEnv } from './runAccountRequest';

export interface ApiCall {
  state: GoogleState;
  grant: Grant;
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
}

export interface FileCall extends ApiCall {
  file: FormFile;
}

/** Returns the response body, or undefined for status 204. */
type Execute<Call> = (call: Call) => object | undefined | Promise<object>;

function parseJsonBody(text: string): unknown {
  try {
    return text === '' ? undefined : JSON.parse(text);
  } catch (error) {
    throw new GoogleApiError(400, `Invalid JSON payload received. ${String(error)}`);
  }
}

/** Removes the custom method from a path parameter such as `{formId}:batchUpdate`. */
function stripCustomMethods(params: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, value.replace(/:\w+$/, '')]),
  );
}

/** Adds what every method shares: authentication, faults, scopes, quotas and `fields`. */
export function defineMethod(
  state: GoogleState,
  method: ApiMethod,
  execute: Execute<ApiCall>,
  defaultFields?: string,
): Handler<HttpEnv> {
  return async (context) => {
    const grant = authenticateRequest(state, context.req.header('Authorization'));
    const params = stripCustomMethods(context.req.param());
    const query = context.req.query();
    const body = parseJsonBody(await context.req.text());
    const request = { method, formId: params.formId, body };
    return runAccountRequest(context, grant.account, request, async () => {
      assertScopes(grant, method);
      consumeQuota(state, grant.account, METHOD_RULES[method].quotaMetric);
      const result = await execute({ state, grant, params, query, body });
      return result && selectFields(result, query.fields ?? defaultFields ?? '*');
    });
  };
}

/** Also checks the caller's access to the file that the `formId` path parameter names. */
export function defineFileMethod(
  state: GoogleState,
  method: ApiMethod,
  execute: Execute<FileCall>,
  defaultFields?: string,
): Handler<HttpEnv> {
  const authorizeAccess = method.startsWith('drive.') ? authorizeDriveAccess : authorizeFormAccess;
  const executeOnFile: Execute<ApiCall> = (call) => {
    const file = authorizeAccess(state, call.grant, {
      method,
      formId: call.params.formId ?? '',
      supportsAllDrives: call.query.supportsAllDrives === 'true',
    });
    return execute({ ...call, file });
  };
  return defineMethod(state, method, executeOnFile, defaultFields);
}

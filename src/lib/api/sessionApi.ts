import type { components } from '../../generated/api';
import type { AccessRequest, AuthorizationCode } from '../device/authBrowser';
import { createApiClient, getReplyBody, requireSuccess, type TokenSource } from './apiClient';

export type Account = components['schemas']['Account'];

export interface Credentials {
  token: string;
  account: Account;
}

export interface SessionApi {
  createSession(authorization: AuthorizationCode): Promise<Credentials>;
  addGrant(tokenSource: TokenSource, grant: AuthorizationCode & AccessRequest): Promise<Account>;
  deleteSession(token: string): Promise<void>;
}

export function createSessionApi(baseUrl: string): SessionApi {
  return {
    createSession(authorization) {
      return getReplyBody(createApiClient({ baseUrl }).POST('/session', { body: authorization }));
    },
    async addGrant(tokenSource, grant) {
      const client = createApiClient({ baseUrl, ...tokenSource });
      const { account } = await getReplyBody(client.POST('/session/grants', { body: grant }));
      return account;
    },
    async deleteSession(token) {
      await requireSuccess(createApiClient({ baseUrl, getToken: () => token }).DELETE('/session'));
    },
  };
}

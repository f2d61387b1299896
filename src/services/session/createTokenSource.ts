import type { TokenSource } from '../../lib/api/apiClient';
import { ApiError } from '../../lib/api/ApiError';
import type { ConnectionStore } from '../connectionStore';
import type { SessionStorage } from './sessionStorage';

/** Gives the current token of `accountSub`, and flags the session when the server refuses it. */
export function createTokenSource(
  storage: SessionStorage,
  connectionStore: ConnectionStore,
  accountSub: string | undefined,
): TokenSource {
  return {
    getToken() {
      const { credentials } = storage.getSession();
      // A request that outlives its account must not go out with the next account's token.
      if (!credentials || credentials.account.sub !== accountSub) {
        throw new ApiError('unauthorized', `account ${accountSub} is signed out`);
      }
      return credentials.token;
    },
    onUnauthorized(token) {
      if (token === storage.getSession().credentials?.token) {
        connectionStore.setState({ isSessionExpired: true });
      }
    },
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClientOptions } from '../../lib/api/apiClient';
import { ApiError } from '../../lib/api/ApiError';
import type { Account, Credentials, SessionApi } from '../../lib/api/sessionApi';
import type { AccessRequest, AuthBrowser } from '../../lib/device/authBrowser';
import type { ConnectionStore } from '../connectionStore';
import type { DiagnosticsService } from '../diagnostics/diagnosticsService';
import { endSignedOutSessions } from './endSignedOutSessions';
import type { SessionStorage } from './sessionStorage';

export type TokenSource = Required<Pick<ApiClientOptions, 'getToken' | 'onUnauthorized'>>;

interface ClosableServices {
  close(): Promise<void>;
}

export interface ActiveSession<Services> {
  account: Account;
  services: Services;
}

export interface SessionService<Services> {
  store: StoreApi<{ activeSession: ActiveSession<Services> | null }>;
  /** Also reconnects an expired session. Resolves with `false` if the user cancels. */
  signIn(): Promise<boolean>;
  /** Resolves with `false` if the user declines; the session is kept either way. */
  requestAccess(request: AccessRequest): Promise<boolean>;
  /** Needs no network: the server session ends on the next connection. Unsent edits are kept. */
  signOut(): Promise<void>;
}

export interface SessionDependencies<Services> {
  storage: SessionStorage;
  sessionApi: SessionApi;
  authBrowser: AuthBrowser;
  connectionStore: ConnectionStore;
  diagnostics: DiagnosticsService;
  startServices(accountSub: string, tokenSource: TokenSource): Promise<Services>;
}

export async function createSessionService<Services extends ClosableServices>({
  storage,
  sessionApi,
  authBrowser,
  connectionStore,
  diagnostics,
  startServices,
}: SessionDependencies<Services>): Promise<SessionService<Services>> {
  const store: SessionService<Services>['store'] = createStore(() => ({ activeSession: null }));

  function getToken(accountSub: string | undefined): string {
    const { credentials } = storage.getSession();
    // A request that outlives its account must not go out with the next account's token.
    if (!credentials || credentials.account.sub !== accountSub) {
      throw new ApiError('unauthorized', `account ${accountSub} is signed out`);
    }
    return credentials.token;
  }

  function handleUnauthorized(token: string): void {
    if (token === storage.getSession().credentials?.token) {
      connectionStore.setState({ isSessionExpired: true });
    }
  }

  async function activateAccount(account: Account | null): Promise<void> {
    const { activeSession } = store.getState();
    if (account && activeSession?.account.sub === account.sub) {
      store.setState({ activeSession: { ...activeSession, account } });
      return;
    }
    store.setState({ activeSession: null });
    await activeSession?.services.close();
    if (account) {
      const services = await startServices(account.sub, {
        getToken: () => getToken(account.sub),
        onUnauthorized: handleUnauthorized,
      });
      store.setState({ activeSession: { account, services } });
    }
  }

  async function replaceCredentials(credentials: Credentials | null): Promise<void> {
    await storage.updateSession((session) => ({
      credentials,
      signedOutTokens: session.signedOutTokens.concat(session.credentials?.token ?? []),
    }));
    connectionStore.setState({ isSessionExpired: false });
    await activateAccount(credentials?.account ?? null);
  }

  async function signIn(): Promise<boolean> {
    const accountSub = storage.getSession().credentials?.account.sub;
    const authorization = await authBrowser.requestAuthorization({ access: 'signIn' }, accountSub);
    if (authorization) {
      await replaceCredentials(await sessionApi.createSession(authorization));
    }
    return authorization !== null;
  }

  async function requestAccess(request: AccessRequest): Promise<boolean> {
    const accountSub = storage.getSession().credentials?.account.sub;
    const authorization = await authBrowser.requestAuthorization(request, accountSub);
    if (authorization) {
      const token = getToken(accountSub);
      const account = await sessionApi.addGrant(token, { ...authorization, ...request });
      await storage.updateSession((session) => ({ ...session, credentials: { token, account } }));
      await activateAccount(account);
    }
    return authorization !== null;
  }

  function endServerSessions(): void {
    if (connectionStore.getState().isOnline) {
      endSignedOutSessions(storage, sessionApi).catch((error: unknown) =>
        diagnostics.reportFailure('sync', error),
      );
    }
  }

  // The store also notifies when `replaceCredentials` resets `isSessionExpired`.
  connectionStore.subscribe(endServerSessions);
  endServerSessions();
  await activateAccount(storage.getSession().credentials?.account ?? null);

  return { store, signIn, requestAccess, signOut: () => replaceCredentials(null) };
}

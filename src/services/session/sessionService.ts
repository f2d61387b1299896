import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TokenSource } from '../../lib/api/apiClient';
import type { Account, Credentials, SessionApi } from '../../lib/api/sessionApi';
import type { AccessRequest, AuthBrowser } from '../../lib/device/authBrowser';
import type { ConnectionStore } from '../connectionStore';
import type { DiagnosticsService } from '../diagnostics/diagnosticsService';
import { createTokenSource } from './createTokenSource';
import { endSignedOutSessions } from './endSignedOutSessions';
import type { SessionStorage } from './sessionStorage';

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

interface SessionDependencies<Services> {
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

  function getAccountSub(): string | undefined {
    return storage.getSession().credentials?.account.sub;
  }

  function openServices(accountSub: string): Promise<Services> {
    return startServices(accountSub, createTokenSource(storage, connectionStore, accountSub));
  }

  async function closeServices(services: Services): Promise<void> {
    await services.close();
    await storage.updateSession((session) => ({ ...session, unclosedAccountSub: undefined }));
  }

  function reportFailure(error: unknown): void {
    diagnostics.reportFailure('sync', error);
  }

  /** Makes `store` and the running services agree with the stored credentials. */
  async function activateStoredAccount(): Promise<void> {
    const account = storage.getSession().credentials?.account;
    const { activeSession } = store.getState();
    if (account && activeSession?.account.sub === account.sub) {
      store.setState({ activeSession: { ...activeSession, account } });
      return;
    }
    if (activeSession) {
      store.setState({ activeSession: null });
      await closeServices(activeSession.services).catch(reportFailure);
    }
    if (account) {
      store.setState({ activeSession: { account, services: await openServices(account.sub) } });
    }
  }

  async function replaceCredentials(credentials: Credentials | null): Promise<void> {
    await storage.updateSession((session) => {
      const previousSub = session.credentials?.account.sub ?? session.unclosedAccountSub;
      return {
        credentials,
        signedOutTokens: session.signedOutTokens.concat(session.credentials?.token ?? []),
        unclosedAccountSub: previousSub === credentials?.account.sub ? undefined : previousSub,
      };
    });
    connectionStore.setState({ isSessionExpired: false });
    await activateStoredAccount();
  }

  async function signIn(): Promise<boolean> {
    const authorization = await authBrowser.requestAuthorization(
      { access: 'signIn' },
      getAccountSub(),
    );
    if (authorization) {
      await replaceCredentials(await sessionApi.createSession(authorization));
    }
    return authorization !== null;
  }

  async function requestAccess(request: AccessRequest): Promise<boolean> {
    const tokenSource = createTokenSource(storage, connectionStore, getAccountSub());
    const authorization = await authBrowser.requestAuthorization(request, getAccountSub());
    if (authorization) {
      const account = await sessionApi.addGrant(tokenSource, { ...authorization, ...request });
      // `getToken` throws after a sign-out, which a late reply must not undo.
      await storage.updateSession((session) => ({
        ...session,
        credentials: { token: tokenSource.getToken(), account },
      }));
      await activateStoredAccount();
    }
    return authorization !== null;
  }

  function endServerSessions(): void {
    if (connectionStore.getState().isOnline) {
      endSignedOutSessions(storage, sessionApi).catch(reportFailure);
    }
  }

  // The store also notifies when `replaceCredentials` resets `isSessionExpired`.
  connectionStore.subscribe(endServerSessions);
  endServerSessions();

  // Finishes a sign-out that failed, or during which the process was killed.
  const { unclosedAccountSub } = storage.getSession();
  if (unclosedAccountSub !== undefined) {
    await openServices(unclosedAccountSub).then(closeServices).catch(reportFailure);
  }
  await activateStoredAccount();

  return { store, signIn, requestAccess, signOut: () => replaceCredentials(null) };
}

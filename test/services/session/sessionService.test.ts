import { setImmediate as flushPromises } from 'node:timers/promises';

import { ApiError } from '../../../src/lib/api/ApiError';
import { createSessionApi } from '../../../src/lib/api/sessionApi';
import { createConnectionStore } from '../../../src/services/connectionStore';
import { createSessionService } from '../../../src/services/session/sessionService';
import { openSessionStorage } from '../../../src/services/session/sessionStorage';
import { buildAccount } from '../../support/accountBuilders';

const TEACHER_CREDENTIALS = { token: 'teacher-token', account: buildAccount({ sub: 'teacher' }) };
const COLLEAGUE_CREDENTIALS = { token: 'other-token', account: buildAccount({ sub: 'colleague' }) };

async function launchSession({ secureItems = new Map(), isOnline = true } = {}) {
  const dependencies = {
    storage: await openSessionStorage({
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
    }),
    sessionApi: {
      createSession: jest.fn().mockResolvedValue(TEACHER_CREDENTIALS),
      addGrant: jest.fn().mockResolvedValue(buildAccount({ broadDriveGranted: true })),
      deleteSession: jest.fn().mockResolvedValue(undefined),
    },
    authBrowser: {
      requestAuthorization: jest.fn().mockResolvedValue({ code: 'code', codeVerifier: 'verifier' }),
    },
    connectionStore: createConnectionStore({ isOnline }),
    diagnostics: { reportFailure: jest.fn() },
    startServices: jest.fn(async (_accountSub, tokenSource) => ({
      ...tokenSource,
      close: jest.fn(),
    })),
  };
  const session = await createSessionService(dependencies);
  const getActiveSession = () => session.store.getState().activeSession;
  return { ...dependencies, secureItems, session, getActiveSession };
}

async function launchSignedIn() {
  const context = await launchSession();
  await context.session.signIn();
  return { ...context, services: context.getActiveSession().services };
}

describe('signing in', () => {
  it('stays signed out when the user cancels', async () => {
    const { session, authBrowser, getActiveSession } = await launchSession();
    authBrowser.requestAuthorization.mockResolvedValue(null);

    await session.signIn();

    expect(getActiveSession()).toBeNull();
  });

  it('restores the account on an offline launch', async () => {
    const { secureItems } = await launchSignedIn();

    const { getActiveSession } = await launchSession({ secureItems, isOnline: false });

    expect(getActiveSession().account.sub).toBe('teacher');
  });

  it('never gives the token of the next account to the previous account’s services', async () => {
    const { session, sessionApi, services } = await launchSignedIn();
    sessionApi.createSession.mockResolvedValue(COLLEAGUE_CREDENTIALS);

    await session.signIn();

    expect(services.getToken).toThrow('account teacher is signed out');
  });
});

describe('an expired session', () => {
  it('is flagged when the server refuses its token', async () => {
    const { services, connectionStore } = await launchSignedIn();

    services.onUnauthorized('teacher-token');

    expect(connectionStore.getState().isSessionExpired).toBe(true);
  });

  it('resumes the running services with the new token', async () => {
    const { session, sessionApi, services } = await launchSignedIn();
    sessionApi.createSession.mockResolvedValue({ ...TEACHER_CREDENTIALS, token: 'new-token' });

    await session.signIn();

    expect(services.getToken()).toBe('new-token');
    expect(services.close).not.toHaveBeenCalled();
  });

  it('ignores a late refusal of the replaced token', async () => {
    const { session, sessionApi, services, connectionStore } = await launchSignedIn();
    sessionApi.createSession.mockResolvedValue({ ...TEACHER_CREDENTIALS, token: 'new-token' });
    await session.signIn();

    services.onUnauthorized('teacher-token');

    expect(connectionStore.getState().isSessionExpired).toBe(false);
  });
});

describe('requesting more access', () => {
  it('updates the account once access is granted', async () => {
    const { session, getActiveSession } = await launchSignedIn();

    await session.requestAccess({ access: 'browse' });

    expect(getActiveSession().account.broadDriveGranted).toBe(true);
  });

  it('keeps the session when another account is chosen', async () => {
    const { session, sessionApi, getActiveSession } = await launchSignedIn();
    sessionApi.addGrant.mockRejectedValue(new ApiError('account_mismatch', ''));

    await expect(session.requestAccess({ access: 'browse' })).rejects.toThrow(ApiError);

    expect(getActiveSession().account).toEqual(TEACHER_CREDENTIALS.account);
  });

  it('flags the session as expired when the server refuses its token', async () => {
    const { session, sessionApi, connectionStore } = await launchSignedIn();
    sessionApi.addGrant.mockImplementation(createSessionApi('http://localhost').addGrant);
    jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValueOnce(Response.json({ code: 'unauthorized' }, { status: 401 }));

    await expect(session.requestAccess({ access: 'browse' })).rejects.toThrow(ApiError);

    expect(connectionStore.getState().isSessionExpired).toBe(true);
  });

  it('stays signed out when the grant arrives after a sign-out', async () => {
    const { session, sessionApi, storage } = await launchSignedIn();
    sessionApi.addGrant.mockImplementation(async () => {
      await session.signOut();
      return TEACHER_CREDENTIALS.account;
    });

    await expect(session.requestAccess({ access: 'browse' })).rejects.toThrow('is signed out');

    expect(storage.getSession().credentials).toBeNull();
  });
});

describe('signing out', () => {
  it('closes the services of the account', async () => {
    const { session, services } = await launchSignedIn();

    await session.signOut();

    expect(services.close).toHaveBeenCalledTimes(1);
  });

  it('closes the services at the next launch if the process was killed first', async () => {
    const { session, services, secureItems } = await launchSignedIn();
    services.close.mockReturnValue(new Promise(() => undefined));
    void session.signOut();
    await flushPromises();

    const { startServices } = await launchSession({ secureItems });

    expect(startServices).toHaveBeenCalledWith('teacher', expect.anything());
    expect((await startServices.mock.results[0].value).close).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a failed close once the account has signed in again', async () => {
    const { session, services, secureItems } = await launchSignedIn();
    services.close.mockRejectedValue(new Error('SQLITE_FULL'));
    await session.signOut();
    await session.signIn();

    const { startServices } = await launchSession({ secureItems });

    expect(startServices).toHaveBeenCalledTimes(1);
  });

  it('ends the server session', async () => {
    const { session, sessionApi } = await launchSignedIn();

    await session.signOut();

    expect(sessionApi.deleteSession).toHaveBeenCalledWith('teacher-token');
  });

  it('ends the server session at the next online launch after signing out offline', async () => {
    const { session, connectionStore, secureItems } = await launchSignedIn();
    connectionStore.setState({ isOnline: false });
    await session.signOut();

    const { sessionApi } = await launchSession({ secureItems });

    expect(sessionApi.deleteSession).toHaveBeenCalledWith('teacher-token');
  });

  it('keeps the token while the server cannot be reached', async () => {
    const { session, sessionApi, storage } = await launchSignedIn();
    sessionApi.deleteSession.mockRejectedValue(new ApiError('network_timeout', ''));

    await session.signOut();
    await flushPromises();

    expect(storage.getSession().signedOutTokens).toEqual(['teacher-token']);
  });

  it('deletes the token once the server session has ended', async () => {
    const { session, storage } = await launchSignedIn();

    await session.signOut();
    await flushPromises();

    expect(storage.getSession()).toEqual({ credentials: null, signedOutTokens: [] });
  });
});

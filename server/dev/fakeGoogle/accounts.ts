import { randomUUID } from 'node:crypto';

import type { QuotaMetric } from './api/methods';
import type {
  AccountProfile,
  AccountSettings,
  Fault,
  LoggedRequest,
} from './control/controlSchemas';
import { GoogleApiError } from './googleApiError';
import type { GoogleState } from './googleState';
import { hashText } from './seededRandom';

export interface Account extends AccountProfile {
  grantedScopes: Set<string>;
  /** The files that `drive.file` covers: those the app created or the user picked. */
  authorizedFileIds: Set<string>;
  settings: AccountSettings;
  faults: Fault[];
  requestLog: LoggedRequest[];
  quotaUsage: { metric: QuotaMetric; timeMs: number }[];
}

/** A 20-digit id that depends only on `key`. */
export function deriveNumericId(key: string): string {
  return [`high/${key}`, `low/${key}`]
    .map((part) => String(hashText(part)).padStart(10, '0'))
    .join('');
}

export function createAccount(
  state: GoogleState,
  profile: Partial<Omit<AccountProfile, 'sub'>>,
): Account {
  const email = profile.email?.toLowerCase() ?? `user-${randomUUID().slice(0, 8)}@example.com`;
  if (state.accountsByEmail.has(email)) {
    throw new GoogleApiError(409, `An account with email ${email} already exists`);
  }
  const account: Account = {
    // Random, so that a device does not mix the forms of two runs under one account.
    sub: `1${deriveNumericId(randomUUID())}`,
    email,
    displayName: profile.displayName ?? 'New User',
    grantedScopes: new Set(),
    authorizedFileIds: new Set(),
    settings: {},
    faults: [],
    requestLog: [],
    quotaUsage: [],
  };
  state.accountsByEmail.set(email, account);
  return account;
}

export function findAccount(state: GoogleState, emailOrSub: string): Account | undefined {
  return (
    state.accountsByEmail.get(emailOrSub.trim().toLowerCase()) ??
    [...state.accountsByEmail.values()].find((account) => account.sub === emailOrSub)
  );
}

export function getAccount(state: GoogleState, email: string): Account {
  const account = findAccount(state, email);
  if (!account) {
    throw new GoogleApiError(404, `No account has email ${email}`);
  }
  return account;
}

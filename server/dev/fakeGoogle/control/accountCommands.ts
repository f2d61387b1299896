import { z } from 'zod';

import { createAccount, getAccount } from '../accounts';
import { parseAuthorizationRequest } from '../oauth/authorizationRequest';
import { approveAuthorization, denyAuthorization } from '../oauth/consent';
import { expandScopeName } from '../oauth/scopes';
import {
  deleteTokens,
  issueAccessToken,
  issueRefreshToken,
  revokeGrant,
  revokeScopes,
} from '../oauth/tokens';
import { addSampleForms } from '../samples/addSampleForms';
import {
  accountSettingsSchema,
  consentSchema,
  faultSchema,
  newAccountSchema,
  type AccountProfile,
} from './controlSchemas';
import { defineAccountCommand, defineCommand, type Command } from './defineCommand';

const authorizationSchema = z.object({ authorizationUrl: z.url() });

export const ACCOUNT_COMMANDS: Record<string, Command> = {
  createAccount: defineCommand(newAccountSchema, (newAccount, state): AccountProfile => {
    const account = createAccount(state, newAccount);
    if (newAccount.hasSampleForms) {
      addSampleForms(state, account, createAccount(state, { displayName: 'Demo Colleague' }));
    }
    return { sub: account.sub, email: account.email, displayName: account.displayName };
  }),

  configureAccount: defineAccountCommand(
    { settings: accountSettingsSchema },
    ({ account, settings }) => {
      Object.assign(account.settings, settings);
    },
  ),

  issueTokens: defineAccountCommand(
    { scopes: z.array(z.string()) },
    ({ state, account, scopes }) => {
      const grant = { account, scopes: scopes.map(expandScopeName) };
      grant.scopes.forEach((scope) => account.grantedScopes.add(scope));
      return {
        accessToken: issueAccessToken(state, grant),
        refreshToken: issueRefreshToken(state, grant),
      };
    },
  ),

  expireAccessTokens: defineAccountCommand({}, ({ state, account }) => {
    deleteTokens(state.accessTokens, account);
  }),

  expireRefreshTokens: defineAccountCommand({}, ({ state, account }) => {
    deleteTokens(state.accessTokens, account);
    deleteTokens(state.refreshTokens, account);
  }),

  revokeGrant: defineAccountCommand({}, ({ state, account }) => revokeGrant(state, account)),

  revokeScopes: defineAccountCommand(
    { scopes: z.array(z.string()) },
    ({ state, account, scopes }) => revokeScopes(state, account, scopes.map(expandScopeName)),
  ),

  approveAuthorization: defineCommand(
    consentSchema.extend(authorizationSchema.shape),
    ({ authorizationUrl, email, deniedScopes, pickedFileId }, state) =>
      approveAuthorization(state, parseAuthorizationRequest(state, authorizationUrl), {
        account: getAccount(state, email),
        deniedScopes: deniedScopes.map(expandScopeName),
        pickedFileId,
      }),
  ),

  denyAuthorization: defineCommand(authorizationSchema, ({ authorizationUrl }, state) =>
    denyAuthorization(parseAuthorizationRequest(state, authorizationUrl)),
  ),

  addFault: defineAccountCommand({ fault: faultSchema }, ({ account, fault }) => {
    account.faults.push(fault);
  }),

  clearFaults: defineAccountCommand({}, ({ account }) => {
    account.faults = [];
  }),

  listRequests: defineAccountCommand({}, ({ account }) => account.requestLog),

  clearRequests: defineAccountCommand({}, ({ account }) => {
    account.requestLog = [];
  }),
};

import { AuthRequest } from 'expo-auth-session';

import type { Environment } from '../../config/environment';
import { ApiError } from '../api/ApiError';

/** Access that is asked for after sign-in. */
export type AccessRequest = { access: 'browse' } | { access: 'pickFile'; formId: string };

export interface AuthorizationCode {
  code: string;
  codeVerifier: string;
}

export interface AuthBrowser {
  /** Opens Google's consent page. Resolves with `null` if the user closes it or declines. */
  requestAuthorization(
    request: AccessRequest | { access: 'signIn' },
    accountSub?: string,
  ): Promise<AuthorizationCode | null>;
}

export function createAuthBrowser({ apiUrl, signInRedirectUri }: Environment): AuthBrowser {
  return {
    async requestAuthorization(request, accountSub) {
      const authRequest = new AuthRequest({
        // The server adds Google's client id and the scopes.
        clientId: 'formfold',
        redirectUri: signInRedirectUri,
        extraParams: {
          access: request.access,
          ...(request.access === 'pickFile' && { form_id: request.formId }),
          ...(accountSub !== undefined && { login_hint: accountSub }),
        },
      });
      const result = await authRequest.promptAsync(
        { authorizationEndpoint: `${apiUrl}/oauth/authorize` },
        { preferUniversalLinks: true },
      );

      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new ApiError('sign_in_failed', `authorization failed with ${result.error?.code}`);
      }
      if (result.type !== 'success') {
        return null;
      }
      const { code } = result.params;
      const { codeVerifier } = authRequest;
      if (code === undefined || codeVerifier === undefined) {
        throw new ApiError('sign_in_failed', 'authorization result has no code or codeVerifier');
      }
      return { code, codeVerifier };
    },
  };
}

import { errors, jwtVerify, SignJWT } from 'jose';

import type { AppDependencies } from '../appDependencies';
import { deriveKey } from '../config/deriveKey';
import { ApiError } from '../http/apiError';

/** Travels through Google in the signed `state` parameter, so the server stores nothing. */
interface OAuthState {
  appRedirectUri: string;
  appState: string;
}

const STATE_LIFETIME_MS = 60 * 60_000;
const SIGNATURE_ALGORITHM = 'HS256';

export function signState(
  { settings, clock }: AppDependencies,
  state: OAuthState,
): Promise<string> {
  return new SignJWT({ ...state })
    .setProtectedHeader({ alg: SIGNATURE_ALGORITHM })
    .setExpirationTime(new Date(clock.now() + STATE_LIFETIME_MS))
    .sign(deriveKey(settings.SERVER_SECRET, 'oauth-state-signature'));
}

export async function verifyState(
  { settings, clock }: AppDependencies,
  signedState: string,
): Promise<OAuthState> {
  try {
    const key = deriveKey(settings.SERVER_SECRET, 'oauth-state-signature');
    const { payload } = await jwtVerify<OAuthState>(signedState, key, {
      algorithms: [SIGNATURE_ALGORITHM],
      currentDate: new Date(clock.now()),
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new ApiError('invalid_request', 'state is invalid or expired; start sign-in again');
    }
    throw error;
  }
}

export interface Environment {
  apiUrl: string;
  /** Where the server sends the browser after Google's consent page. */
  signInRedirectUri: string;
}

/**
 * Any app can claim a custom scheme, so a build for an HTTPS server returns from sign-in through a
 * verified app link on that server. Plain HTTP is only reachable from development builds.
 */
export function getEnvironment(apiUrlSetting: string | undefined): Environment {
  const apiUrl = apiUrlSetting?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/[^/]+$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http(s) origin, received "${apiUrl}"`);
  }
  const isHttps = apiUrl.startsWith('https://');
  return { apiUrl, signInRedirectUri: isHttps ? `${apiUrl}/app/sign-in` : 'formfold://sign-in' };
}

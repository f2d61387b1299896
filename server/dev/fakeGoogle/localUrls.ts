import type { GoogleConfig } from './googleState';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Requests and redirects go only to loopback or to the origin of `apiUrl`. */
export function isLocalUrl({ apiUrl }: GoogleConfig, url: string): boolean {
  if (!URL.canParse(url)) {
    return false;
  }
  const { protocol, hostname, origin } = new URL(url);
  const isApiOrigin = apiUrl !== undefined && origin === new URL(apiUrl).origin;
  return /^https?:$/.test(protocol) && (isApiOrigin || LOOPBACK_HOSTNAMES.includes(hostname));
}

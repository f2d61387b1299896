import { hkdfSync } from 'node:crypto';

type KeyPurpose = 'session-token-hash' | 'refresh-token-encryption' | 'oauth-state-signature';

const KEY_LENGTH_BYTES = 32;

export function deriveKey(serverSecret: string, purpose: KeyPurpose): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', serverSecret, '', purpose, KEY_LENGTH_BYTES));
}

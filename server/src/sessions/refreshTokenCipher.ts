import { compactDecrypt, CompactEncrypt, errors } from 'jose';

export function encryptRefreshToken(refreshToken: string, key: Uint8Array): Promise<string> {
  return new CompactEncrypt(new TextEncoder().encode(refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

/** Resolves to undefined if another key encrypted `ciphertext`. */
export async function decryptRefreshToken(
  ciphertext: string,
  key: Uint8Array,
): Promise<string | undefined> {
  try {
    return new TextDecoder().decode((await compactDecrypt(ciphertext, key)).plaintext);
  } catch (error) {
    if (error instanceof errors.JWEDecryptionFailed) {
      return undefined;
    }
    throw error;
  }
}

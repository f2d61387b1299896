import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';

import { SignJWT, type JWTPayload } from 'jose';

const ISSUER = 'https://accounts.google.com';
const ALGORITHM = 'RS256';

export interface SigningKey {
  keyId: string;
  publicKey: KeyObject;
  privateKey: KeyObject;
}

export function createSigningKey(): SigningKey {
  return { keyId: randomUUID(), ...generateKeyPairSync('rsa', { modulusLength: 2048 }) };
}

export function signJwt({ keyId, privateKey }: SigningKey, claims: JWTPayload): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: ALGORITHM, kid: keyId, typ: 'JWT' })
    .setIssuer(ISSUER)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(privateKey);
}

export function exportPemKeys({ keyId, publicKey }: SigningKey): Record<string, string> {
  return { [keyId]: publicKey.export({ type: 'spki', format: 'pem' }).toString() };
}

export function exportJwks({ keyId, publicKey }: SigningKey): { keys: object[] } {
  const jwk = publicKey.export({ format: 'jwk' });
  return { keys: [{ ...jwk, kid: keyId, alg: ALGORITHM, use: 'sig' }] };
}

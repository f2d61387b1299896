import { randomUUID } from 'node:crypto';

import type { Account } from './accounts';
import type { FormFile } from './drive/formFiles';
import { createFormsModel, type FormsModel } from './forms/formsModel';
import { ImageStore } from './images/imageStore';
import { createSigningKey, type SigningKey } from './oauth/signingKey';
import type { AccessToken, AuthorizationCode, Grant } from './oauth/tokens';
import { createSeededRandom, type Random } from './seededRandom';

export interface GoogleConfig {
  url: string;
  apiUrl?: string;
  pushEndpoint?: string;
}

/** Everything that one instance holds. It lives in memory and ends with the process. */
export interface GoogleState extends GoogleConfig {
  random: Random;
  signingKey: SigningKey;
  model: FormsModel;
  imageStore: ImageStore;
  accountsByEmail: Map<string, Account>;
  filesById: Map<string, FormFile>;
  authorizationCodes: Map<string, AuthorizationCode>;
  accessTokens: Map<string, AccessToken>;
  refreshTokens: Map<string, Grant>;
}

// Generating an RSA key is slow, so the instances of one process share one.
const SIGNING_KEY = createSigningKey();

export function createGoogleState(config: GoogleConfig): GoogleState {
  // Ids must differ between instances, because a device's cache outlives a restart.
  const random = createSeededRandom(randomUUID());
  const imageStore = new ImageStore();
  return {
    ...config,
    random,
    signingKey: SIGNING_KEY,
    model: createFormsModel({
      origin: config.url,
      random,
      getTimeMs: () => Date.now(),
      resolveImageId: (sourceUri) => imageStore.getImageId(sourceUri),
    }),
    imageStore,
    accountsByEmail: new Map(),
    filesById: new Map(),
    authorizationCodes: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
  };
}

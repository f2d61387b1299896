import { randomBytes } from 'node:crypto';

import type { ImageFile } from './decodeImage';

export interface HostedImage {
  url: string;
  release(): void;
}

/** Google accepts an image only as a public URL, so uploads are served from memory. */
export interface ImageStore {
  hostImage(image: ImageFile): HostedImage;
  findImage(imageToken: string): ImageFile | undefined;
}

const TOKEN_LENGTH_BYTES = 32;

export function createImageStore(publicUrl: string): ImageStore {
  const imagesByToken = new Map<string, ImageFile>();

  return {
    hostImage(image) {
      const imageToken = randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
      imagesByToken.set(imageToken, image);
      return {
        url: `${publicUrl}/images/${imageToken}`,
        release: () => imagesByToken.delete(imageToken),
      };
    },
    findImage: (imageToken) => imagesByToken.get(imageToken),
  };
}

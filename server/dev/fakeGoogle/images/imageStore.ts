import { createHash } from 'node:crypto';

export interface StoredImage {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}

/** Google's own copies of the images that it fetched. */
export class ImageStore {
  private readonly imagesById = new Map<string, StoredImage>();
  private readonly idsBySourceUri = new Map<string, string>();

  /** Records the latest fetch of `sourceUri`. An undefined `image` means that the fetch failed. */
  setSource(sourceUri: string, image: StoredImage | undefined): void {
    if (!image) {
      this.idsBySourceUri.delete(sourceUri);
      return;
    }
    const imageId = createHash('sha256').update(image.bytes).digest('hex');
    this.imagesById.set(imageId, image);
    this.idsBySourceUri.set(sourceUri, imageId);
  }

  getImageId(sourceUri: string): string | undefined {
    return this.idsBySourceUri.get(sourceUri);
  }

  getImage(imageId: string): StoredImage | undefined {
    return this.imagesById.get(imageId);
  }
}

import { assertArgument } from '../googleApiError';
import { listImages } from './formQueries';
import type { Image, Item } from './formSchemas';

const MAX_IMAGE_WIDTH = 740;

/** Returns the id of the stored copy of `sourceUri`, or undefined if it could not be fetched. */
export type ResolveImageId = (sourceUri: string) => string | undefined;

/** `contentUri` is output only, so an image that is written back without `sourceUri` has no source. */
export function deleteContentUris(requestItem: Item): void {
  for (const image of listImages(requestItem)) {
    delete image.contentUri;
  }
}

/** A stored image holds its image id in `contentUri`; each read expands it to an expiring URL. */
export function resolveImages(item: Item, resolveImageId: ResolveImageId): void {
  for (const image of listImages(item)) {
    if (image.sourceUri) {
      image.contentUri = resolveImageId(image.sourceUri);
      assertArgument(image.contentUri, 'Failed to fetch image from source_uri');
      image.properties = { width: MAX_IMAGE_WIDTH, ...image.properties };
      delete image.sourceUri;
    }
    assertArgument(image.contentUri, 'image.source_uri was not provided');
    const width = image.properties?.width ?? 0;
    assertArgument(
      width > 0 && width <= MAX_IMAGE_WIDTH,
      `MediaProperties.width must be between 1 and ${MAX_IMAGE_WIDTH}`,
    );
  }
}

/** An imported image may carry either URI. */
export function getImportedImageUri({ sourceUri, contentUri }: Image): string {
  return sourceUri ?? contentUri ?? 'about:blank';
}

export function importImages(item: Item, resolveImageId: ResolveImageId): void {
  for (const image of listImages(item)) {
    image.sourceUri = getImportedImageUri(image);
  }
  resolveImages(item, resolveImageId);
}

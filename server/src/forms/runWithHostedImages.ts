import { ApiError } from '../http/apiError';
import { decodeImage } from '../images/decodeImage';
import type { HostedImage, ImageStore } from '../images/imageStore';
import type { BatchRequest, BatchUpdate } from './schemas/batchSchemas';

export interface ImageHosting {
  imageStore: ImageStore;
  maxImageBytes: number;
}

/** Serves the batch's images while `send` runs, and passes it requests that point at them. */
export async function runWithHostedImages<Result>(
  { imageStore, maxImageBytes }: ImageHosting,
  batch: BatchUpdate,
  send: (requests: BatchRequest[]) => Promise<Result>,
): Promise<Result> {
  const requests = structuredClone(batch.requests);
  const hostedImages: HostedImage[] = [];
  try {
    for (const image of batch.images ?? []) {
      const request = requests[image.requestIndex];
      const imageItem = (request?.createItem ?? request?.updateItem)?.item.imageItem;
      if (!imageItem) {
        throw new ApiError('invalid_request', `requests[${image.requestIndex}] has no imageItem`);
      }
      const hostedImage = imageStore.hostImage(decodeImage(image, maxImageBytes));
      hostedImages.push(hostedImage);
      imageItem.image.sourceUri = hostedImage.url;
      delete imageItem.image.contentUri;
    }
    return await send(requests);
  } finally {
    hostedImages.forEach((hostedImage) => hostedImage.release());
  }
}

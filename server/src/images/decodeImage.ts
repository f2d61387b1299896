import type { BatchImage } from '../forms/schemas/batchSchemas';
import { ApiError } from '../http/apiError';

export interface ImageFile {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}

const IMAGE_FORMATS = [
  { contentType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex') },
  { contentType: 'image/png', signature: Buffer.from('89504e470d0a1a0a', 'hex') },
  { contentType: 'image/gif', signature: Buffer.from('GIF87a') },
  { contentType: 'image/gif', signature: Buffer.from('GIF89a') },
];

export function decodeImage({ base64, requestIndex }: BatchImage, maxBytes: number): ImageFile {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > maxBytes) {
    const message = `The image has ${bytes.length} bytes; the limit is ${maxBytes}`;
    throw new ApiError('image_rejected', message, requestIndex);
  }
  const format = IMAGE_FORMATS.find(({ signature }) =>
    signature.equals(bytes.subarray(0, signature.length)),
  );
  if (!format) {
    throw new ApiError('image_rejected', 'The image is not a JPEG, PNG or GIF file', requestIndex);
  }
  return { bytes, contentType: format.contentType };
}

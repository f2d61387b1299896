import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { type CropArea, roundCropArea, type Size } from '../../domain/images/cropArea';
import { getUploadSize } from '../../domain/images/imageSize';

const JPEG_QUALITY = 0.8;
const MAX_PNG_BASE64_LENGTH = 2_000_000;

export interface Photo extends Size {
  uri: string;
  format: SaveFormat;
}

/** Resolves with `null` if the user cancels. The system picker needs no permission. */
export async function pickPhoto(): Promise<Photo | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  // JPEG would make the transparent background of a diagram black.
  const format = /png|gif|webp/.test(asset.mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  // Decoding rejects a damaged file, and gives the size after EXIF rotation.
  return withRenderedImage(ImageManipulator.manipulate(asset.uri), ({ width, height }) =>
    Promise.resolve({ uri: asset.uri, format, width, height }),
  );
}

/** A quarter turn clockwise. */
export function rotatePhoto({ uri, format }: Photo): Promise<Photo> {
  return withRenderedImage(ImageManipulator.manipulate(uri).rotate(90), async (image) => ({
    ...(await image.saveAsync({ format })),
    format,
  }));
}

/** Crops and downscales, and resolves with base64 bytes. Re-encoding drops the EXIF location. */
export function encodePhoto(photo: Photo, cropArea: CropArea): Promise<string> {
  const { x, y, ...size } = roundCropArea(cropArea, photo);
  const context = ImageManipulator.manipulate(photo.uri)
    .crop({ originX: x, originY: y, ...size })
    .resize(getUploadSize(size));
  return withRenderedImage(context, async (image) => {
    const base64 = await encodeImage(image, photo.format);
    const isLargePng = photo.format === SaveFormat.PNG && base64.length > MAX_PNG_BASE64_LENGTH;
    return isLargePng ? encodeImage(image, SaveFormat.JPEG) : base64;
  });
}

async function encodeImage(image: ImageRef, format: SaveFormat): Promise<string> {
  const { base64 } = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
  if (!base64) {
    throw new Error(`saveAsync returned no base64 for format ${format}`);
  }
  return base64;
}

/** A decoded photo takes tens of megabytes, so it is released without waiting for a collection. */
async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
    context.release();
  }
}

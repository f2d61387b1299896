import type { Size } from './cropArea';

/** Google Forms shows an image at most 740 points wide, so this width suits a 2x display. */
const MAX_UPLOAD_SIZE: Size = { width: 1480, height: 2220 };

/** The factor by which `size` just fits inside `bounds`. */
export function getFitScale(size: Size, bounds: Size): number {
  return Math.min(bounds.width / size.width, bounds.height / size.height);
}

/** Keeps the aspect ratio and never enlarges. */
export function getUploadSize(size: Size): Size {
  const scale = Math.min(1, getFitScale(size, MAX_UPLOAD_SIZE));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

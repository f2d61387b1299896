// The functions marked 'worklet' also run on the UI thread, during a gesture.

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** In pixels of the image. */
export type CropArea = Point & Size;

/** The direction from the centre of the area: -1 is left or top. */
export interface Corner {
  x: -1 | 1;
  y: -1 | 1;
}

export interface CropLimits {
  imageSize: Size;
  /** Width divided by height, or `null` for a free shape. */
  aspectRatio: number | null;
  minSideLength: number;
}

/** If `min` exceeds `max`, the result is `max`. */
function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The largest centred area with `aspectRatio`; the whole image if it is `null`. */
export function createCropArea(imageSize: Size, aspectRatio: number | null): CropArea {
  if (aspectRatio === null) {
    return { x: 0, y: 0, width: imageSize.width, height: imageSize.height };
  }
  const width = Math.min(imageSize.width, imageSize.height * aspectRatio);
  const height = width / aspectRatio;
  return { x: (imageSize.width - width) / 2, y: (imageSize.height - height) / 2, width, height };
}

export function moveCropArea(area: CropArea, translation: Point, imageSize: Size): CropArea {
  'worklet';
  return {
    ...area,
    x: clampValue(area.x + translation.x, 0, imageSize.width - area.width),
    y: clampValue(area.y + translation.y, 0, imageSize.height - area.height),
  };
}

/** Drags `corner` while the opposite corner stays fixed. */
export function resizeCropArea(
  area: CropArea,
  corner: Corner,
  translation: Point,
  { imageSize, aspectRatio, minSideLength }: CropLimits,
): CropArea {
  'worklet';
  const maxWidth = corner.x > 0 ? imageSize.width - area.x : area.x + area.width;
  const maxHeight = corner.y > 0 ? imageSize.height - area.y : area.y + area.height;
  let width = clampValue(area.width + corner.x * translation.x, minSideLength, maxWidth);
  let height = clampValue(area.height + corner.y * translation.y, minSideLength, maxHeight);
  if (aspectRatio !== null) {
    width = Math.min((width + height * aspectRatio) / 2, maxWidth, maxHeight * aspectRatio);
    height = width / aspectRatio;
  }
  return {
    x: corner.x > 0 ? area.x : maxWidth - width,
    y: corner.y > 0 ? area.y : maxHeight - height,
    width,
    height,
  };
}

/** Whole pixels, at least 1 by 1 and inside the image, as the native crop requires. */
export function roundCropArea(area: CropArea, imageSize: Size): CropArea {
  const x = clampValue(Math.round(area.x), 0, imageSize.width - 1);
  const y = clampValue(Math.round(area.y), 0, imageSize.height - 1);
  return {
    x,
    y,
    width: clampValue(Math.round(area.width), 1, imageSize.width - x),
    height: clampValue(Math.round(area.height), 1, imageSize.height - y),
  };
}

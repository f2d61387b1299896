import fc from 'fast-check';

import {
  createCropArea,
  moveCropArea,
  resizeCropArea,
  roundCropArea,
} from '../../../src/domain/images/cropArea';
import { getUploadSize } from '../../../src/domain/images/imageSize';

const IMAGE_SIZE = { width: 400, height: 300 };
const LIMITS = { imageSize: IMAGE_SIZE, aspectRatio: null, minSideLength: 50 };
const AREA = { x: 100, y: 100, width: 100, height: 100 };

it('centres the largest area of an aspect ratio', () => {
  expect(createCropArea(IMAGE_SIZE, 1)).toEqual({ x: 50, y: 0, width: 300, height: 300 });
});

it('stops a moved area at the edges', () => {
  expect(moveCropArea(AREA, { x: 900, y: -900 }, IMAGE_SIZE)).toEqual({ ...AREA, x: 300, y: 0 });
});

it('resizes around the opposite corner, down to the minimum side', () => {
  const area = resizeCropArea(AREA, { x: -1, y: -1 }, { x: -30, y: 90 }, LIMITS);

  expect(area).toEqual({ x: 70, y: 150, width: 130, height: 50 });
});

it('keeps a locked aspect ratio at an edge', () => {
  const limits = { ...LIMITS, aspectRatio: 1 };

  const area = resizeCropArea(AREA, { x: 1, y: 1 }, { x: 900, y: 900 }, limits);

  expect(area).toEqual({ ...AREA, width: 200, height: 200 });
});

it('rounds the result of any drags to a non-empty area inside the image', () => {
  const length = fc.integer({ min: 1, max: 5000 });
  const distance = fc.double({ min: -6000, max: 6000, noNaN: true });
  const direction = fc.constantFrom(-1, 1);
  const drag = fc.record({
    corner: fc.option(fc.record({ x: direction, y: direction })),
    translation: fc.record({ x: distance, y: distance }),
  });

  const property = fc.property(
    fc.record({ width: length, height: length }),
    fc.constantFrom(null, 1, 16 / 9),
    fc.array(drag),
    (imageSize, aspectRatio, drags) => {
      const limits = { ...LIMITS, imageSize, aspectRatio };
      const draggedArea = drags.reduce(
        (area, { corner, translation }) =>
          corner
            ? resizeCropArea(area, corner, translation, limits)
            : moveCropArea(area, translation, imageSize),
        createCropArea(imageSize, aspectRatio),
      );

      const { x, y, width, height } = roundCropArea(draggedArea, imageSize);

      const margins = [x, y, imageSize.width - x - width, imageSize.height - y - height];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
    },
  );

  fc.assert(property);
});

it.each([
  [
    { width: 4000, height: 3000 },
    { width: 1480, height: 1110 },
  ],
  [
    { width: 1, height: 9000 },
    { width: 1, height: 2220 },
  ],
  [IMAGE_SIZE, IMAGE_SIZE],
])('uploads %j as %j', (size, expected) => {
  expect(getUploadSize(size)).toEqual(expected);
});

import { crc32, deflateSync } from 'node:zlib';

import type { StoredImage } from './imageStore';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
// Bit depth 8 and colour type RGB, then the default compression, filter and interlace methods.
const RGB_HEADER_FIELDS = Buffer.from([8, 2, 0, 0, 0]);
const BYTES_PER_PIXEL = 3;

/** A superellipse: `exponent` 2 is an ellipse, and a larger one approaches a rectangle. */
export interface Shape {
  center: [x: number, y: number];
  radii: [x: number, y: number];
  /** 0xRRGGBB */
  color: number;
  exponent?: number;
}

export interface Drawing {
  width: number;
  height: number;
  backgroundColor: number;
  /** Later shapes cover earlier ones. */
  shapes: Shape[];
}

function containsPoint({ center, radii, exponent = 2 }: Shape, x: number, y: number): boolean {
  const offsetX = Math.abs(x - center[0]) / radii[0];
  const offsetY = Math.abs(y - center[1]) / radii[1];
  return offsetX < 1 && offsetY < 1 && offsetX ** exponent + offsetY ** exponent < 1;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

export function drawPng({ width, height, backgroundColor, shapes }: Drawing): StoredImage {
  // Each scanline starts with a filter type byte, which stays 0.
  const scanlineLength = 1 + width * BYTES_PER_PIXEL;
  const scanlines = Buffer.alloc(scanlineLength * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const color = shapes.findLast((shape) => containsPoint(shape, x, y))?.color;
      const offset = y * scanlineLength + 1 + x * BYTES_PER_PIXEL;
      scanlines.writeUIntBE(color ?? backgroundColor, offset, BYTES_PER_PIXEL);
    }
  }
  const header = Buffer.concat([encodeUint32(width), encodeUint32(height), RGB_HEADER_FIELDS]);
  const bytes = Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(scanlines)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
  return { bytes, contentType: 'image/png' };
}

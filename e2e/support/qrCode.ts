import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Taps `button`, and returns the PNG that the preview's stand-in downloads. */
export async function downloadPng(page: Page, button: Locator) {
  const downloadPromise = page.waitForEvent('download');
  await button.tap();
  const download = await downloadPromise;
  return {
    fileName: download.suggestedFilename(),
    png: PNG.sync.read(await readFile(await download.path())),
  };
}

/** Decodes a dark-on-light code only, as many scanners do. */
export function decodeQrCode({ data, width, height }: PNG) {
  const code = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  });
  if (!code) {
    throw new Error(`the ${width}x${height} image holds no readable QR code`);
  }
  const { topLeftCorner, bottomRightCorner } = code.location;
  const moduleSize = (bottomRightCorner.x - topLeftCorner.x) / (17 + 4 * code.version);
  const margin = Math.min(
    topLeftCorner.x,
    topLeftCorner.y,
    width - bottomRightCorner.x,
    height - bottomRightCorner.y,
  );
  return { url: code.data, quietZoneModuleCount: margin / moduleSize };
}

export async function scanQrCode(qrCode: Locator) {
  return decodeQrCode(PNG.sync.read(await qrCode.screenshot())).url;
}

/** Grey pixels per dark-to-light edge: at most 1 for antialiasing, and more after upscaling. */
export function getMeanEdgeWidth({ data, width }: PNG) {
  let greyPixelCount = 0;
  let edgeCount = 0;
  const rowLength = 4 * width;
  for (let offset = rowLength; offset < data.length; offset += 4) {
    const red = data.readUInt8(offset);
    greyPixelCount += Number(red > 40 && red < 230);
    for (const neighborOffset of [offset - 4, offset - rowLength]) {
      edgeCount += Number(red < 128 !== data.readUInt8(neighborOffset) < 128);
    }
  }
  return greyPixelCount / edgeCount;
}

export function isOpaque({ data }: PNG) {
  return data.every((value, offset) => offset % 4 !== 3 || value === 255);
}

import { expect, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Item } from '../../src/domain/forms/types';
import { getButton, waitUntilSynced } from './app';
import { test as base } from './builder';

interface OpenQuiz {
  /** The first item that the fake Google holds. */
  getRemoteItem(): Promise<Item>;
  /** The same, once the queue has drained. The Inspector must be closed. */
  getSyncedItem(): Promise<Item>;
}

interface Fixtures {
  responseCount: number;
  /** Opens a quiz with `items` and `responseCount` responses in the Builder. */
  openQuiz(...items: Item[]): Promise<OpenQuiz>;
}

export const test = base.extend<Fixtures>({
  responseCount: [0, { option: true }],
  openQuiz: async ({ page, openBuilder, responseCount }, provide) => {
    await provide(async (...items) => {
      const settings = { quizSettings: { isQuiz: true } };
      const { getForm } = await openBuilder(
        { info: { title: 'Unit 3: Cells' }, settings, items },
        responseCount,
      );
      const getRemoteItem = async () => (await getForm()).items[0];
      return { getRemoteItem, getSyncedItem: () => waitUntilSynced(page).then(getRemoteItem) };
    });
  },
});

/** The sheet on a phone, or the side pane on a tablet. */
export function getInspector(page: Page) {
  const sheet = page.getByRole('dialog').filter({ has: getButton(page, 'Done') });
  return sheet.or(page.getByRole('region', { name: 'Inspector' }));
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openInspector(page: Page, itemTitle: string) {
  await page.getByText(itemTitle, { exact: true }).first().tap();
  // A sheet is visible, and still, while it waits below the viewport for its animation.
  await expect(getButton(getInspector(page), /^Delete/)).toBeInViewport();
}

export async function selectType(page: Page, typeName: string) {
  await getButton(getInspector(page), 'Change type').tap();
  await page.getByRole('radio', { name: typeName, exact: true }).tap();
}

/** Waits until the field has the focus and all of its text is selected. */
export async function waitUntilSelected(field: Locator) {
  await expect(field).toBeFocused();
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await expect(field).toHaveJSProperty('selectionEnd', (await field.inputValue()).length);
}

/** Taps `button`, and answers the photo picker with `bytes`. */
export async function choosePhoto(button: Locator, bytes: Buffer) {
  const chooserPromise = button.page().waitForEvent('filechooser');
  await button.tap();
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: bytes });
}

/** A cell with its nucleus, as concentric discs. */
export function drawPhoto(width: number, height: number) {
  const discs = [
    { radius: 0.05, color: 0x4a2596ff },
    { radius: 0.15, color: 0x8f6be0ff },
    { radius: 0.4, color: 0xa8e6cfff },
    { radius: 0.43, color: 0x0b7a55ff },
  ];
  const png = new PNG({ width, height });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const distance = Math.hypot(x - width / 2, y - height / 2) / height;
      const color = discs.find(({ radius }) => distance < radius)?.color ?? 0x9fc3eeff;
      png.data.writeUInt32BE(color, (y * width + x) * 4);
    }
  }
  return PNG.sync.write(png);
}

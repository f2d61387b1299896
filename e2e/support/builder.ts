import { expect, type Locator, type Page } from '@playwright/test';
import { range } from 'es-toolkit';

import type { Form, Item } from '../../src/domain/forms/types';
import { buildSectionItem, buildTextItem } from '../../test/support/formBuilders';
import { getButton, getFormRow } from './app';
import { test as base } from './fixtures';
import { getCenter, startTouch } from './touch';

export const FORM_TITLE = 'Field trip';

interface RemoteForm {
  formId: string;
  getForm(): Promise<Form>;
  listTitles(): Promise<(string | undefined)[]>;
}

interface Fixtures {
  /** Stores a form at the fake Google and opens it in the Builder. */
  openBuilder(content: Partial<Form>, responseCount?: number): Promise<RemoteForm>;
}

export const test = base.extend<Fixtures>({
  openBuilder: async ({ page, google, email }, provide) => {
    await provide(async (content, responseCount = 0) => {
      const form = { info: { title: FORM_TITLE }, ...content };
      const { formId = '' } = await google.importForm(email, { form, isAppAuthorized: true });
      if (responseCount > 0) {
        await google.generateResponses(formId, responseCount);
      }
      const row = getFormRow(page, form.info.title ?? '');
      await page.goto('/');
      // Until the count is stored, every deletion asks for confirmation.
      await row.getByText(/^as of/).waitFor({ timeout: 0 });
      await row.tap();
      await expect(page.getByRole('tab', { name: 'Build' })).toBeVisible();
      const getForm = async () => ({ items: [], ...(await google.getForm(formId)) }) as Form;
      const listTitles = async () => (await getForm()).items.map((item) => item.title);
      return { formId, getForm, listTitles };
    });
  },
});

/** A title that starts with "Part" becomes a page break, and any other a short text question. */
export function buildItems(...titles: string[]): Item[] {
  return titles.map((title, index) => {
    const fields = { itemId: String(index + 1).padStart(8, '0'), title };
    return title.startsWith('Part') ? buildSectionItem(fields) : buildTextItem(fields);
  });
}

export function buildNumberedItems(itemCount: number) {
  return buildItems(...range(itemCount).map((index) => `Q${index + 1}`));
}

export function getCard(page: Page, title: string) {
  return page.getByTestId('builder-card').filter({ has: page.getByText(title, { exact: true }) });
}

export function getOutlineRows(page: Page) {
  return page.getByTestId('builder-outline-row');
}

export function getDragHandle(page: Page, title: string) {
  return getButton(page, `Move “${title}”`);
}

export async function openSection(page: Page, title: string) {
  await getButton(page, new RegExp(`^Section \\d+ of \\d+: ${title}$`)).tap();
}

export async function closeSheet(page: Page) {
  await getButton(page, 'Done').tap();
  await expect(getButton(page, 'Done')).toBeHidden();
}

/** Adds an item and types its title into the field that has the focus. The Inspector stays open. */
export async function addItem(page: Page, typeName: string, title: string) {
  await chooseItemType(page, typeName);
  await expect(page.getByRole('textbox').first()).toBeFocused();
  await page.keyboard.insertText(title);
}

export async function chooseMenuEntry(page: Page, entryName: string) {
  await getButton(page, 'Form menu').tap();
  await getButton(page.getByRole('dialog'), new RegExp(`^${entryName}`)).tap();
}

/** Moves the handle of `title` to `targetY`, and leaves the touch point down. */
export async function startRowDrag(page: Page, title: string, targetY: number) {
  const { x, y } = await getCenter(getDragHandle(page, title));
  const touch = await startTouch(page, { x, y });
  // A finger decelerates, so the last steps are short.
  await touch.moveTo({ x, y: targetY - 20 * Math.sign(targetY - y) });
  await touch.moveTo({ x, y: targetY });
  return touch;
}

/** Drags the row of `title` until its handle is where the handle of `targetTitle` was. */
export async function dragRow(page: Page, title: string, targetTitle: string) {
  const targetPoint = await getCenter(getDragHandle(page, targetTitle));
  const touch = await startRowDrag(page, title, targetPoint.y);
  await touch.endTouch();
}

export async function pinchElement(locator: Locator, startDistance: number, endDistance: number) {
  const { x, y } = await getCenter(locator);
  const getPoints = (distance: number) =>
    [-1, 1].map((sign) => ({ x, y: y + (sign * distance) / 2 }));
  const touch = await startTouch(locator.page(), ...getPoints(startDistance));
  await touch.moveTo(...getPoints(endDistance));
  await touch.endTouch();
}

/** Requires the open Inspector of a question. */
export async function setBranch(page: Page, optionLabel: string, targetLabel: string) {
  await page.getByRole('tab', { name: 'Branching' }).tap();
  await page.getByLabel(`After “${optionLabel}”`).selectOption({ label: targetLabel });
}

export async function addPhoto(page: Page) {
  const buffer = await page.screenshot();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await chooseItemType(page, 'Image');
  await (await fileChooserPromise).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await getButton(page, 'Use photo').tap();
}

async function chooseItemType(page: Page, typeName: string) {
  await getButton(page, 'Add to form').tap();
  await getButton(page.getByRole('dialog'), typeName).tap();
}

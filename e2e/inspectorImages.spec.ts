import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Item } from '../src/domain/forms/types';
import { buildImageItem } from '../test/support/formBuilders';
import { getButton, getSnackbar, getSyncBadge } from './support/app';
import { closeSheet } from './support/builder';
import { choosePhoto, drawPhoto, getField, openInspector, test } from './support/inspector';
import { STACK_URLS } from './support/servers';
import { getCenter, startTouch } from './support/touch';

async function addPhoto(page: Page, bytes: Buffer) {
  await getButton(page, 'Add to form').tap();
  await choosePhoto(getButton(page, 'Image'), bytes);
}

async function downloadImageSize(item: Item) {
  const response = await fetch(item.imageItem?.image.contentUri ?? '');
  const { width, height } = PNG.sync.read(Buffer.from(await response.arrayBuffer()));
  return { width, height };
}

test('crops a photo to a shape and downscales it', async ({ page, openQuiz }) => {
  const quiz = await openQuiz();
  await addPhoto(page, drawPhoto(2000, 1600));

  await page.getByRole('radio', { name: 'Square' }).tap();
  await getButton(page, 'Use photo').tap();
  await getField(page, 'Alt text').fill('A cell');
  await closeSheet(page);

  const item = await quiz.getSyncedItem();
  expect(item.imageItem?.image.altText).toBe('A cell');
  expect(await downloadImageSize(item)).toEqual({ width: 1480, height: 1480 });
});

test('replaces an image with a photo that is rotated and cropped by a corner', async ({
  page,
  openQuiz,
}) => {
  const quiz = await openQuiz(buildImageItem());
  await openInspector(page, 'Diagram');
  await choosePhoto(getButton(page, 'Replace photo'), drawPhoto(600, 400));
  await getButton(page, 'Rotate').tap();
  await expect(getButton(page, 'Use photo')).toBeEnabled();

  const corner = await getCenter(page.getByTestId('crop-bottom-right'));
  const touch = await startTouch(page, corner);
  await touch.moveTo({ x: corner.x, y: corner.y - 250 });
  await touch.endTouch();
  await getButton(page, 'Use photo').tap();
  await expect(getButton(page, 'Replace photo')).toBeEnabled();
  await closeSheet(page);

  const { width, height } = await downloadImageSize(await quiz.getSyncedItem());
  expect(width).toBe(400);
  expect(height).toBeLessThan(400);
});

test('uploads a photo that was added offline after a restart', async ({ page, openQuiz }) => {
  const quiz = await openQuiz();
  await page.route(`${STACK_URLS.apiUrl}/**`, (route) => route.abort());
  await addPhoto(page, drawPhoto(300, 200));
  await getButton(page, 'Use photo').tap();
  await closeSheet(page);
  await page.reload();
  await expect(getSyncBadge(page)).toContainText('1 pending');

  await page.unrouteAll();
  await page.reload();

  expect(await downloadImageSize(await quiz.getSyncedItem())).toEqual({ width: 300, height: 200 });
});

test('keeps the image when the crop is cancelled', async ({ page, context, openQuiz }) => {
  await openQuiz(buildImageItem());
  await openInspector(page, 'Diagram');
  await context.setOffline(true);
  await choosePhoto(getButton(page, 'Replace photo'), drawPhoto(300, 200));

  await getButton(page, 'Close').tap();

  await expect(getButton(page, 'Replace photo')).toBeEnabled();
  await closeSheet(page);
  await expect(getSyncBadge(page)).toContainText('Synced');
});

test('says so when a photo cannot be opened', async ({ page, openQuiz }) => {
  await openQuiz();

  await addPhoto(page, Buffer.from('not an image'));

  await expect(getSnackbar(page)).toHaveText('This photo could not be opened. Try another one.');
});

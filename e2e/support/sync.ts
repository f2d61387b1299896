import { expect, type Page } from '@playwright/test';

import type { Item } from '../../src/domain/forms/types';
import { getSyncBadge } from './app';
import { closeSheet, getCard } from './builder';
import { getField } from './inspector';

export function getConflictSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Form changed elsewhere' });
}

export async function openSyncSheet(page: Page) {
  await getSyncBadge(page).tap();
  const sheet = page.getByRole('dialog', { name: 'Your edits' });
  await expect(sheet).toBeVisible();
  return sheet;
}

export async function setOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: /^.?Offline/ })).toBeVisible();
}

export async function renameQuestion(page: Page, oldTitle: string, newTitle: string) {
  await getCard(page, oldTitle).tap();
  await getField(page, 'Question title').fill(newTitle);
  await closeSheet(page);
}

export async function toggleRequired(page: Page, title: string) {
  await getCard(page, title).tap();
  await page.getByRole('switch', { name: 'Required' }).tap();
  await closeSheet(page);
}

export function buildRenameRequest(items: Item[], index: number, title: string) {
  return {
    updateItem: { item: { ...items[index], title }, location: { index }, updateMask: 'title' },
  };
}

import { expect, type Locator, type Page } from '@playwright/test';

import { SYSTEM_STORAGE_KEY, type SystemState } from '../../dev/standIns/alerts/systemStore';
import { getButton } from './app';
import { getSwitch } from './share';

/** Changes what the preview's stand-in for the operating system holds, and launches the app. */
export async function launchWithSystemState(page: Page, changes: Partial<SystemState>) {
  await page.addInitScript(
    ({ key, state }) => {
      if (sessionStorage.getItem(key) === null) {
        sessionStorage.setItem(key, 'applied');
        const storedState = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(key, JSON.stringify({ ...storedState, ...state }));
      }
    },
    { key: SYSTEM_STORAGE_KEY, state: changes },
  );
  await page.goto('/');
}

export async function turnOnToggle(page: Page, name: 'Response alerts' | 'Live count') {
  await getSwitch(page, name).tap();
  await expect(getSwitch(page, name)).toBeChecked();
}

/** Puts the app in the background, and returns the lock screen. */
export async function lockPhone(page: Page) {
  await getButton(page, 'Lock the phone').tap();
  return page.getByRole('dialog', { name: 'Lock screen' });
}

/** Ends the live counts without the app, as the system would. */
export async function clearLockScreen(page: Page) {
  const lockScreen = await lockPhone(page);
  await getButton(lockScreen, 'Clear the lock screen').tap();
  await getButton(lockScreen, 'Unlock').tap();
}

export function getAlerts(scope: Page | Locator) {
  return scope.getByTestId('system-alert');
}

export function getLockScreenTotal(lockScreen: Locator) {
  return lockScreen.getByTestId('system-live-total');
}

export function getStatusBar(page: Page) {
  return page.getByRole('region', { name: 'Status bar' });
}

export function getLiveCard(page: Page) {
  return page.getByTestId('form-list-live-card');
}

export async function openPresentScreen(page: Page) {
  await getButton(page, /^Present/).tap();
}

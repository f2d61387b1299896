import { answerConfirmation, getButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openHomeTab } from '../support/share';
import { captureScreen } from './captureScreen';

test.use({ hasSampleForms: true });

test('settings and privacy', async ({ page, email: _email }) => {
  await openHomeTab(page, 'Settings');
  await expect(getButton(page, /Unit 3/)).toBeVisible();
  await captureScreen(page, 'settings');

  await getButton(page, /^Appearance/).tap();
  await captureScreen(page, 'settings-appearance');
  await getButton(page, 'Done').tap();

  await getButton(page, 'Sign out').tap();
  await captureScreen(page, 'settings-sign-out');
  await answerConfirmation(page, 'Cancel');

  await getButton(page, /^Privacy/).tap();
  await captureScreen(page, 'privacy');
  await page.getByText('Formfold is an independent app').scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-end');
});

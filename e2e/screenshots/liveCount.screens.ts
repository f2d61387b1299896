import { getButton, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  clearLockScreen,
  getAlerts,
  getLiveCard,
  launchWithSystemState,
  lockPhone,
  openPresentScreen,
  turnOnToggle,
} from '../support/liveCount';
import { addForm, getSwitch, openShareTab } from '../support/share';
import { captureScreen } from './captureScreen';

const LONG_TITLE = 'Parents’ evening booking and dietary requirements, spring term 🌱 '
  .repeat(3)
  .trim();

test.describe('with sample forms', () => {
  test.use({ hasSampleForms: true });

  test('live count', async ({ page, google, email }) => {
    const forms = await google.listForms(email);
    const [{ formId, title }] = forms.filter((form) => form.title === 'Unit 3: Cells');
    await page.clock.install();
    await openShareTab(page, title);
    await openPresentScreen(page);
    await expect(page.getByTestId('present-count')).toContainText('as of');
    await captureScreen(page, 'present');

    await getButton(page, 'Close').tap();
    await turnOnToggle(page, 'Live count');
    await turnOnToggle(page, 'Response alerts');
    await getButton(page, 'Back').tap();
    await captureScreen(page, 'form-list-live');
    await openTab(page, 'Settings');
    await captureScreen(page, 'settings-live');

    await Promise.all([1, 2, 3].map(() => google.submitResponse(formId)));
    const lockScreen = await lockPhone(page);
    await expect(getAlerts(lockScreen).first()).toBeVisible();
    await captureScreen(page, 'lock-screen');
    await getButton(lockScreen, 'Unlock').tap();

    await openTab(page, 'Forms');
    await page.context().setOffline(true);
    await page.clock.fastForward('03:00');
    await expect(getLiveCard(page)).toContainText('Out of date');
    await captureScreen(page, 'form-list-live-stale');
  });
});

test('toggle states', async ({ page, google, email }) => {
  await addForm(google, email, { title: LONG_TITLE });
  await launchWithSystemState(page, { permission: 'denied' });
  await openTab(page, 'Settings');
  await page.getByTestId('settings-alert-card').tap();
  await captureScreen(page, 'settings-alerts-denied');

  await getSwitch(page, 'Live count').tap();
  await getSwitch(page, 'Allow notifications').tap();
  await getButton(page, 'Back to Formfold').tap();
  await turnOnToggle(page, 'Live count');
  await clearLockScreen(page);
  await expect(getSwitch(page, 'Live count')).toContainText('Ended');
  await captureScreen(page, 'settings-live-ended');

  await google.addFault(email, { method: 'forms.responses.list', effect: 403, count: 100 });
  await getSwitch(page, 'Response alerts').tap();
  await expect(page.getByTestId('settings-alert-card').getByRole('status')).toBeVisible();
  await captureScreen(page, 'settings-alerts-refused');
});

test('Present states', async ({ page, google, email }) => {
  await addForm(google, email, { title: LONG_TITLE, isPublished: false });
  await openShareTab(page, LONG_TITLE);
  await openPresentScreen(page);
  await expect(page.getByTestId('present-count')).toContainText('as of');
  await captureScreen(page, 'present-unpublished');

  await getButton(page, 'Publish').tap();
  await expect(getButton(page, 'Publish')).toBeHidden();
  await page.context().setOffline(true);
  await expect(page.getByText('The count will update')).toBeVisible();
  await captureScreen(page, 'present-offline');
});

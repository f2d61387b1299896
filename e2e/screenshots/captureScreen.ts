import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

/** Writes `screenshots/<size>-<scheme>/<name>.png`, and fails on a serious axe violation. */
export async function captureScreen(page: Page, name: string) {
  const path = `screenshots/${test.info().project.name}/${name}.png`;
  let previousImage = await page.screenshot();
  await expect(async () => {
    const image = await page.screenshot({ path });
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable, `${name} is still changing`).toBe(true);
  }).toPass({ timeout: 15_000 });

  const { violations } = await new AxeBuilder({ page })
    // react-native-web removes the role of a modal that another one covers.
    .exclude('[aria-modal]:not([role])')
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(seriousViolations, name).toEqual([]);
}

import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 12;

/** Waits for the element to stop moving, and returns its centre. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses one touch point per entry of `startPoints`, through real touch events. */
export async function startTouch(page: Page, ...startPoints: Point[]) {
  const session = await page.context().newCDPSession(page);
  let currentPoints = startPoints;

  async function dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  await dispatchTouch('touchStart', startPoints);
  return {
    async moveTo(...endPoints: Point[]) {
      for (let step = 1; step <= STEP_COUNT; step++) {
        const points = currentPoints.map(({ x, y }, index) => ({
          x: x + ((endPoints[index].x - x) * step) / STEP_COUNT,
          y: y + ((endPoints[index].y - y) * step) / STEP_COUNT,
        }));
        await dispatchTouch('touchMove', points);
      }
      currentPoints = endPoints;
    },
    async endTouch() {
      // Lifting a moving finger starts a fling, during which Chromium ignores the next tap.
      for (let step = 1; step <= STEP_COUNT; step++) {
        await dispatchTouch('touchMove', currentPoints);
      }
      await dispatchTouch('touchEnd', []);
    },
  };
}

export async function swipeHorizontally(locator: Locator, distance: number) {
  const { x, y } = await getCenter(locator);
  const touch = await startTouch(locator.page(), { x: x - distance / 2, y });
  await touch.moveTo({ x: x + distance / 2, y });
  await touch.endTouch();
}

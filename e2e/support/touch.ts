import type { Page } from '@playwright/test';

import type { Point } from '../../src/domain/geometry';

const STEP_COUNT = 24;
/** Lifting a moving finger starts a fling, and Chromium suppresses the tap that follows one. */
const RELEASE_DELAY_MS = 200;

/** Sends real touch input. `getPoints` gives one page point per finger, for progress 0 to 1. */
async function performTouch(page: Page, getPoints: (progress: number) => Point[]) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });

  await dispatchTouch('touchStart', getPoints(0));
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', getPoints(step / STEP_COUNT));
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

export function dragFinger(page: Page, start: Point, offset: Point) {
  return performTouch(page, (progress) => [
    { x: start.x + offset.x * progress, y: start.y + offset.y * progress },
  ]);
}

/** Moves two fingers, which start `radius` to the left and right of `center`. */
export function moveTwoFingers(
  page: Page,
  center: Point,
  { scale = 1, degrees = 0, radius = 60 } = {},
) {
  return performTouch(page, (progress) => {
    const distance = radius * (1 + (scale - 1) * progress);
    const radians = (degrees * progress * Math.PI) / 180;
    return [-1, 1].map((side) => ({
      x: center.x + side * distance * Math.cos(radians),
      y: center.y + side * distance * Math.sin(radians),
    }));
  });
}

/** Sends two taps whose timestamps are 150 ms apart, however long the page takes to handle the first. */
export async function doubleTap(page: Page, point: Point) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (const timestamp of [startSeconds, startSeconds + 0.15]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }
  await session.detach();
}

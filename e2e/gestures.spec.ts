import { expect, test, type Locator, type Page } from '@playwright/test';

import { startMeetingCard, tapButton } from './support/app';
import { dragFinger, moveTwoFingers } from './support/touch';

// Geometry is read from the canvases' accessibility elements, which show the committed state.

const getRegion = (page: Page, label: string) =>
  page.getByTestId(/^(editor|crop)-canvas$/).getByLabel(label, { exact: true });

async function measureRegion(region: Locator) {
  const { x, y, width, height } = await region.boundingBox();
  return { x: x + width / 2, y: y + height / 2, width, height };
}

/** Waits until each of `expected` holds within half a point. */
async function expectRegion(region: Locator, expected: Record<string, number>) {
  const matchers = Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value, 0)]);
  await expect.poll(() => measureRegion(region)).toMatchObject(Object.fromEntries(matchers));
}

async function addAnnotation(page: Page, name: string) {
  await tapButton(page, name);
  const region = getRegion(page, name);
  await expect(region).toHaveAttribute('aria-selected', 'true');
  return { region, start: await measureRegion(region) };
}

test.beforeEach(({ page }) => startMeetingCard(page));

async function addUnselectedCircle(page: Page) {
  const { region, start } = await addAnnotation(page, 'Circle');
  await page.touchscreen.tap(20, start.y);
  await expect(region).toHaveAttribute('aria-selected', 'false');
  return { region, start };
}

test('a tap selects an annotation', async ({ page }) => {
  const { region, start } = await addUnselectedCircle(page);
  await page.touchscreen.tap(start.x, start.y);
  await expect(region).toHaveAttribute('aria-selected', 'true');
});

test('a drag moves an unselected annotation', async ({ page }) => {
  const { region, start } = await addUnselectedCircle(page);
  await dragFinger(page, start, { x: 70, y: -40 });
  await expectRegion(region, { ...start, x: start.x + 70, y: start.y - 40 });
});

test('the tip handle aims an arrow', async ({ page }) => {
  const { region, start } = await addAnnotation(page, 'Arrow');
  const length = start.height - 16;
  await dragFinger(page, { x: start.x, y: start.y + start.height / 2 }, { x: 120, y: -length });
  await expectRegion(region, { x: start.x + 60, y: start.y - length / 2, width: 120 + 16 });
});

test('a corner handle reshapes a mosaic', async ({ page }) => {
  const { region, start } = await addAnnotation(page, 'Mosaic');
  const corner = { x: start.x + start.width / 2, y: start.y + start.height / 2 };
  await dragFinger(page, corner, { x: 60, y: -20 });
  await expectRegion(region, { width: start.width + 60, height: start.height - 20 });
});

test('the rotation handle snaps a mosaic to 45°', async ({ page }) => {
  const { region, start } = await addAnnotation(page, 'Mosaic');
  const radius = start.height / 2 + 34;
  await dragFinger(page, { x: start.x, y: start.y - radius }, { x: radius - 2, y: 0 });
  await expectRegion(region, { width: start.width * Math.SQRT2 });
});

test('a pinch with a rotation is one undo step', async ({ page }) => {
  const { region, start } = await addAnnotation(page, 'Arrow');
  await moveTwoFingers(page, start, { scale: 2, degrees: 95 });
  await expect
    .poll(async () => (await measureRegion(region)).width)
    .toBeGreaterThan(start.height * 1.3);

  await tapButton(page, 'Undo');
  await expectRegion(region, start);
});

test('a pinch with nothing selected zooms, and a new mosaic is in view', async ({ page }) => {
  const photo = await measureRegion(getRegion(page, 'Photo'));
  await moveTwoFingers(page, photo, { scale: 5, radius: 30 });
  await dragFinger(page, { x: 20, y: photo.y }, { x: 200, y: 0 });
  const { start } = await addAnnotation(page, 'Mosaic');
  expect(start.x).toBeLessThan(photo.x - 30);
  expect(start.width).toBeLessThan(50);
});

test('a double tap on the photo zooms in', async ({ page }) => {
  const photo = await measureRegion(getRegion(page, 'Photo'));
  await page.touchscreen.tap(40, photo.y);
  await page.touchscreen.tap(40, photo.y);
  const { start } = await addAnnotation(page, 'Mosaic');
  expect(start.x).toBeLessThan(photo.x - 60);
});

test('a double tap edits a label', async ({ page }) => {
  await tapButton(page, 'Text');
  const { x, y } = await measureRegion(getRegion(page, 'Text: Meet here'));
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await expect(page.getByRole('textbox', { name: 'Text on the photo' })).toHaveValue('Meet here');
});

test.describe('crop', () => {
  async function openCrop(page: Page) {
    await tapButton(page, 'Crop');
    const frame = getRegion(page, 'Crop frame');
    await expect.poll(async () => (await measureRegion(frame)).width).toBeGreaterThan(100);
    return { frame, ...(await measureRegion(frame)) };
  }

  async function dragRightEdge(page: Page) {
    const crop = await openCrop(page);
    await dragFinger(page, { x: crop.x + crop.width / 2, y: crop.y }, { x: -80, y: 10 });
    return crop;
  }

  test('a corner moves two sides', async ({ page }) => {
    const { frame, x, y, width, height } = await openCrop(page);
    await dragFinger(page, { x: x - width / 2, y: y - height / 2 }, { x: 80, y: 60 });
    await expectRegion(frame, { x: x + 40, y: y + 30, width: width - 80, height: height - 60 });
  });

  test('an edge moves one side', async ({ page }) => {
    const { frame, x, width, height } = await dragRightEdge(page);
    await expectRegion(frame, { x: x - 40, width: width - 80, height });
  });

  test('the interior moves the frame', async ({ page }) => {
    const { frame, x, y, width } = await dragRightEdge(page);
    await dragFinger(page, { x, y }, { x: 40, y: 0 });
    await expectRegion(frame, { x, y, width: width - 80 });
  });

  test('Apply gives the Editor the dragged frame', async ({ page }) => {
    const { width, height } = await dragRightEdge(page);
    await tapButton(page, 'Apply');
    await expect
      .poll(async () => {
        const photo = await measureRegion(getRegion(page, 'Photo'));
        return photo.width / photo.height;
      })
      .toBeCloseTo((width - 80) / height, 1);
  });
});

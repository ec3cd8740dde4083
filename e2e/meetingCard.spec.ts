import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { decodeQrCode } from '../test/support/qrDecoder';
import { pickSamples, shareAndDownload, startMeetingCard, tapButton } from './support/app';
import { doubleTap, dragFinger } from './support/touch';

test.beforeEach(({ page }) => startMeetingCard(page));

test('an annotated photo is shared as a 1080 px JPEG without metadata', async ({ page }) => {
  for (const tool of ['Arrow', 'Text', 'Mosaic']) await tapButton(page, tool);
  await tapButton(page, 'Preview');

  const metadata = await sharp(await shareAndDownload(page)).metadata();

  expect(metadata).toMatchObject({ format: 'jpeg', width: 1080 });
  expect([metadata.exif, metadata.xmp]).toEqual([undefined, undefined]);
});

test('a place from the real gazetteer reaches the QR code', async ({ page }) => {
  await tapButton(page, 'Map');
  await page.getByRole('searchbox').fill('gare du nord');
  await page
    .getByRole('button', { name: /^Gare du Nord/ })
    .first()
    .tap();
  await dragFinger(page, { x: 200, y: 300 }, { x: 30, y: 0 });
  await tapButton(page, 'Use this spot');
  await tapButton(page, 'Preview');

  const link = await decodeQrCode(await shareAndDownload(page));

  expect(link).toMatch(/^https:\/\/maps\.apple\.com\/\?ll=48\.8\d+,2\.35\d+&q=Gare%20du%20Nord$/);
});

test('cards and their photos survive a reload', async ({ page }) => {
  await tapButton(page, 'Back');
  await tapButton(page, 'New meeting card');
  await pickSamples(page, ['Car park']);
  await tapButton(page, /^Edit card details/);
  await page.getByRole('textbox', { name: 'Title' }).fill('Level 3');
  await tapButton(page, 'Done');
  await tapButton(page, 'Preview');
  const bytesBeforeReload = await shareAndDownload(page);

  await page.reload();
  await tapButton(page, /^Level 3/);
  await tapButton(page, 'Preview');

  expect((await shareAndDownload(page)).equals(bytesBeforeReload)).toBe(true);
});

test('a double tap on Preview does not star the card', async ({ page }) => {
  const { x, y, width, height } = await page.getByRole('button', { name: 'Preview' }).boundingBox();

  await doubleTap(page, { x: x + width - 22, y: y + height / 2 });

  await expect(page.getByLabel('The image you will share').first()).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Favorite' })).not.toBeChecked();
});

test('the back button closes an open sheet', async ({ page }) => {
  await tapButton(page, 'Layout');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
});

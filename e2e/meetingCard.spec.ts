import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { decodeQrCode } from '../test/support/qrDecoder';
import { shareAndDownload, startMeetingCard, tapButton } from './support/app';
import { dragFinger } from './support/touch';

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

test('a card and its photo survive a reload', async ({ page }) => {
  await tapButton(page, /^Edit card details/);
  await page.getByRole('textbox', { name: 'Title' }).fill('West Exit');
  await tapButton(page, 'Done');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^West Exit/ })).toBeVisible();

  await page.reload();
  await tapButton(page, /^West Exit/);

  await expect(page.getByTestId('editor-canvas')).toBeVisible();
});

test('the back button closes an open sheet before it leaves the screen', async ({ page }) => {
  await tapButton(page, 'Layout');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
});

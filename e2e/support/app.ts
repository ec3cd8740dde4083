import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';

import { CONDITIONS, type Condition } from '../../dev/fakes/fakeDevice';

const TAP_INTERVAL_MS = 400;
const COLD_BUNDLE_TIMEOUT_MS = 200_000;

export async function launchApp(page: Page) {
  await page.goto('/', { timeout: COLD_BUNDLE_TIMEOUT_MS });
  await expect(page.getByRole('tablist')).toBeVisible({ timeout: COLD_BUNDLE_TIMEOUT_MS });
}

/** Pauses afterwards, since the app takes a quicker tap at the same point for a double tap. */
export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).tap();
  await page.waitForTimeout(TAP_INTERVAL_MS);
}

/** Answers the photo source sheet with the sample images that have the given titles. */
export async function pickSamples(page: Page, titles: string[]) {
  await tapButton(page, /^Library/);
  for (const title of titles) await tapButton(page, title);
  const addButton = page.getByRole('button', { name: 'Add', exact: true });
  if (await addButton.isVisible()) await addButton.tap();
}

/** Launches the app and opens a new meeting card in the Editor. */
export async function startMeetingCard(page: Page, sampleTitle = 'Station gate') {
  await launchApp(page);
  await tapButton(page, 'New meeting card');
  await pickSamples(page, [sampleTitle]);
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
}

async function closeDevPanel(page: Page) {
  await page.getByTestId('dev-panel').getByRole('button', { name: 'Close' }).tap();
  await page.waitForTimeout(TAP_INTERVAL_MS);
}

export async function toggleCondition(page: Page, condition: Condition) {
  await page.getByTestId('dev-tab').tap();
  await page.getByRole('radio', { name: CONDITIONS[condition] }).tap();
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await closeDevPanel(page);
}

/** Taps Share in Preview and returns the shared file. */
export async function shareAndDownload(page: Page) {
  await tapButton(page, 'Share');
  const pendingDownload = page.waitForEvent('download');
  await tapButton(page, 'Download');
  const bytes = await readFile(await (await pendingDownload).path());
  await closeDevPanel(page);
  return bytes;
}

/** Answers the open library with a file of the user's own. */
export async function chooseFile(page: Page, bytes: Uint8Array) {
  const pendingChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file…');
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(bytes) };
  await (await pendingChooser).setFiles(file);
}

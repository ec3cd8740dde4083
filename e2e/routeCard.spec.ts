import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { launchApp, pickSamples, shareAndDownload, tapButton } from './support/app';
import { dragFinger } from './support/touch';

test('a four-step route is built, reordered by drag and shared', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await launchApp(page);
  await tapButton(page, 'New route card');
  await pickSamples(page, ['Station gate', 'Street corner', 'Car park', 'Guesthouse entrance']);
  for (const instruction of ['Gates', 'Corner', 'Garage', 'Door']) {
    await page.getByRole('button', { name: 'Add an instruction' }).first().tap();
    await page.getByRole('textbox', { name: 'Instruction' }).fill(instruction);
    await tapButton(page, 'Done');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  const handle = await page.getByRole('button', { name: 'Reorder step 1' }).boundingBox();
  await dragFinger(page, { x: handle.x + 22, y: handle.y + 22 }, { x: 0, y: 140 });
  await expect(page.getByText(/^(Gates|Corner)$/)).toHaveText(['Corner', 'Gates']);
  await tapButton(page, 'Preview');
  await tapButton(page, 'Copy details');
  const { width, height } = await sharp(await shareAndDownload(page)).metadata();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '1. Straight — Corner\n2. Straight — Gates\n3. Straight — Garage\n4. Arrive — Door',
  );
  expect(height).toBeGreaterThan(width);
});

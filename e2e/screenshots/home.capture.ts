import { chooseFile } from '../support/app';
import { dragFinger } from '../support/touch';
import { defineScenario } from './captureSession';

defineScenario('home', async ({ page, tap, fill, capture, startMeetingCard, toggle }) => {
  await capture('empty');
  await tap('tabs.favorites', 'tab');
  await capture('favorites-empty');
  await tap('tabs.history', 'tab');
  await tap('home.seeAll');
  await capture('templates');
  await tap('common.back');

  await startMeetingCard();
  await tap('editor.tools.arrow');
  await tap('details.edit');
  await fill('details.fields.title', 'Central Station, Gate B');
  await tap('common.done');
  await tap('common.back');
  await page.getByRole('switch').tap();
  await startMeetingCard('Car park');
  await tap('editor.tools.circle');
  await tap('details.edit');
  await fill(
    'details.fields.title',
    'Level 3, next to the lift on the far side of the long ramp down',
  );
  await tap('common.done');
  await tap('common.back');
  await capture('filled');

  const row = page.getByRole('button', { name: /^Level 3/ }).first();
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = await row.boundingBox();
  if (!box) throw new Error('The row has no bounding box.');
  await dragFinger(page, { x: box.x + 200, y: box.y + 30 }, { x: -140, y: 0 });
  await capture('row-swiped');
  await page.getByTestId('swipe-delete').first().tap();
  await capture('delete-confirmation');
  await tap('common.cancel');

  await row.click({ delay: 800 });
  await capture('row-actions');
  await tap('common.cancel');
  for (let copyCount = 0; copyCount < 4; copyCount += 1) {
    await row.click({ delay: 800 });
    await tap('cardList.duplicate');
    await tap('common.back');
  }
  await tap('home.search');
  await page.getByRole('searchbox').fill('gate');
  await capture('search');
  await page.getByRole('searchbox').fill('harbour');
  await capture('search-empty');
  await tap('tabs.favorites', 'tab');
  await capture('favorites');
  await toggle('storageFull');
  await tap('cardList.favorite', 'switch');
  await capture('storage-full');
});

defineScenario('settings', async ({ tap, capture }) => {
  await tap('tabs.settings', 'tab');
  await capture('overview');
  await tap('settings.language');
  await capture('language');
  await tap('settings.systemLanguage', 'radio');
  await tap('privacy.title');
  await capture('privacy');
  await tap('common.back');
  await tap('licenses.title');
  await capture('licenses');
});

defineScenario('photo', async ({ page, tap, pickSamples, capture, toggle }) => {
  const openCamera = async () => {
    await tap('home.newMeetingCard');
    await tap('photoSource.camera');
  };
  await tap('home.newMeetingCard');
  await capture('source-sheet');
  await tap('photoSource.library');
  await chooseFile(page, Buffer.from('This is not an image.'));
  await capture('unreadable');

  await openCamera();
  await capture('viewfinder');
  await tap('camera.shutter');
  await capture('captured');
  await tap('common.close');
  await toggle('cameraFails');
  await openCamera();
  await capture('camera-unavailable');
  await tap('common.close');
  await toggle('cameraFails');
  await toggle('cameraDenied');
  await openCamera();
  await capture('camera-denied');
  await tap('common.close');

  await toggle('stalled');
  await tap('home.newMeetingCard');
  await pickSamples('Car park');
  await capture('importing');
});

import { chooseFile } from '../support/app';
import { dragFinger } from '../support/touch';
import { defineScenario } from './captureSession';

defineScenario(
  'home',
  async ({ page, tapControl, fillField, captureScreenshot, startMeetingCard, toggleCondition }) => {
    await captureScreenshot('empty');
    await tapControl('tabs.favorites', 'tab');
    await captureScreenshot('favorites-empty');
    await tapControl('tabs.history', 'tab');
    await tapControl('home.seeAll');
    await captureScreenshot('templates');
    await tapControl('common.back');

    await startMeetingCard();
    await tapControl('editor.tools.arrow');
    await tapControl('details.edit');
    await fillField('details.fields.title', 'Central Station, Gate B');
    await tapControl('common.done');
    await tapControl('common.back');
    await page.getByRole('switch').tap();
    await startMeetingCard('Car park');
    await tapControl('editor.tools.circle');
    await tapControl('details.edit');
    await fillField(
      'details.fields.title',
      'Level 3, next to the lift on the far side of the long ramp down',
    );
    await tapControl('common.done');
    await tapControl('common.back');
    await captureScreenshot('filled');

    const row = page.getByRole('button', { name: /^Level 3/ }).first();
    await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const box = await row.boundingBox();
    if (!box) throw new Error('The row has no bounding box.');
    await dragFinger(page, { x: box.x + 200, y: box.y + 30 }, { x: -140, y: 0 });
    await captureScreenshot('row-swiped');
    await page.getByTestId('swipe-delete').first().tap();
    await captureScreenshot('delete-confirmation');
    await tapControl('common.cancel');

    await row.click({ delay: 800 });
    await captureScreenshot('row-actions');
    await tapControl('common.cancel');
    for (let copyCount = 0; copyCount < 4; copyCount += 1) {
      await row.click({ delay: 800 });
      await tapControl('cardList.duplicate');
      await tapControl('common.back');
    }
    await tapControl('home.search');
    await page.getByRole('searchbox').fill('gate');
    await captureScreenshot('search');
    await page.getByRole('searchbox').fill('harbour');
    await captureScreenshot('search-empty');
    await tapControl('tabs.favorites', 'tab');
    await captureScreenshot('favorites');
    await toggleCondition('storageFull');
    await tapControl('cardList.favorite', 'switch');
    await captureScreenshot('storage-full');
  },
);

defineScenario('settings', async ({ tapControl, captureScreenshot }) => {
  await tapControl('tabs.settings', 'tab');
  await captureScreenshot('overview');
  await tapControl('settings.language');
  await captureScreenshot('language');
  await tapControl('settings.systemLanguage', 'radio');
  await tapControl('privacy.title');
  await captureScreenshot('privacy');
  await tapControl('common.back');
  await tapControl('licenses.title');
  await captureScreenshot('licenses');
});

defineScenario(
  'photo',
  async ({ page, tapControl, pickSamples, captureScreenshot, toggleCondition }) => {
    const openCamera = async () => {
      await tapControl('home.newMeetingCard');
      await tapControl('photoSource.camera');
    };
    await tapControl('home.newMeetingCard');
    await captureScreenshot('source-sheet');
    await tapControl('photoSource.library');
    await chooseFile(page, Buffer.from('This is not an image.'));
    await captureScreenshot('unreadable');

    await openCamera();
    await captureScreenshot('viewfinder');
    await tapControl('camera.shutter');
    await captureScreenshot('captured');
    await tapControl('common.close');
    await toggleCondition('cameraFails');
    await openCamera();
    await captureScreenshot('camera-unavailable');
    await tapControl('common.close');
    await toggleCondition('cameraFails');
    await toggleCondition('cameraDenied');
    await openCamera();
    await captureScreenshot('camera-denied');
    await tapControl('common.close');

    await toggleCondition('stalled');
    await tapControl('home.newMeetingCard');
    await pickSamples('Car park');
    await captureScreenshot('importing');
  },
);

defineScenario(
  'storage',
  async ({ t, tapControl, tapLabel, pickSamples, captureScreenshot, toggleCondition }) => {
    await toggleCondition('readsStall');
    await tapControl('tabs.favorites', 'tab');
    await captureScreenshot('list-loading');
    await toggleCondition('readsFail');
    await toggleCondition('readsStall');
    await captureScreenshot('list-failed');
    await toggleCondition('readsFail');

    await tapControl('tabs.history', 'tab');
    await tapControl('home.newRouteCard');
    await toggleCondition('readsStall');
    await pickSamples('Station gate');
    await captureScreenshot('route-loading');
    await tapControl('editor.preview');
    await captureScreenshot('preview-loading');
    await tapControl('common.back');
    await tapLabel(t('route.editPhoto', { number: 1 }));
    await captureScreenshot('editor-loading');
    await toggleCondition('readsFail');
    await toggleCondition('readsStall');
    await captureScreenshot('photo-missing');
  },
);

import { createSolidJpeg } from '../../test/support/testImages';
import { chooseFile } from '../support/app';
import { defineScenario } from './captureSession';

defineScenario('editor', async ({ tap, tapLabel, fill, capture, startMeetingCard, toggle }) => {
  await startMeetingCard();
  await capture('first-use');
  await tap('common.gotIt');
  await tap('editor.tools.arrow');
  await capture('arrow-selected');
  await tap('editor.thickness.title');
  await capture('thickness');
  await tap('editor.tools.text');
  await tap('canvas.actions.editText');
  await capture('label');
  await tap('common.done');

  await toggle('stalled');
  await tap('editor.tools.faces');
  await capture('faces-loading');
  await tap('editor.tools.readText');
  await capture('read-text-loading');
  await toggle('stalled');
  await capture('read-text');
  await tap('details.fields.title');
  await tap('editor.tools.mosaic');
  await capture('mosaic-selected');

  await tap('details.edit');
  await capture('details');
  await fill('details.fields.title', 'W'.repeat(70));
  await fill(
    'details.fields.landmark',
    'Under the big clock, between the ticket gates and the bakery',
  );
  await fill('details.fields.note', 'Wait by the yellow line. '.repeat(25));
  await capture('details-longest');
  await tap('common.done');

  await tap('editor.tools.dateTime');
  await capture('date-none');
  await tap('dateTime.tomorrow', 'radio');
  await tap('dateTime.modes.time');
  await capture('date-and-time');
  await tap('common.done');
  await tap('editor.tools.layout');
  await capture('layout');
  await tap('layout.cardLanguage');
  await capture('card-language');
  await tap('layout.sameAsApp', 'radio');
  await tap('editor.tools.crop');
  await tapLabel('1:1', 'radio');
  await capture('crop');
  await toggle('storageFull');
  await tap('crop.apply');
  await capture('storage-full');
});

defineScenario('detection', async ({ page, tap, capture, startMeetingCard, toggle }) => {
  await startMeetingCard('Guesthouse entrance');
  await toggle('visionFails');
  await tap('editor.tools.faces');
  await capture('faces-failed');
  await tap('editor.tools.readText');
  await capture('read-text-failed');
  await tap('common.done');
  await toggle('visionFails');
  await tap('editor.tools.faces');
  await capture('no-faces');
  await tap('common.back');

  await tap('home.newMeetingCard');
  await tap('photoSource.library');
  await chooseFile(page, await createSolidJpeg({ width: 900, height: 600 }));
  await tap('editor.tools.readText');
  await capture('read-text-empty');
  await tap('common.done');
  await tap('common.back');

  await startMeetingCard();
  await tap('editor.tools.faces');
  await capture('faces-hidden');
});

defineScenario(
  'preview',
  async ({ page, t, tap, tapLabel, fill, capture, startMeetingCard, toggle }) => {
    const waitForImage = () => page.getByLabel(t('preview.image')).first().waitFor();
    await startMeetingCard();
    await tap('editor.tools.arrow');
    await tap('details.edit');
    await fill('details.fields.title', 'Central Station, Gate B');
    await fill('details.fields.landmark', 'In front of the ticket gates');
    await tap('common.done');
    await tap('editor.tools.dateTime');
    await tap('dateTime.today', 'radio');
    await tap('dateTime.modes.date');
    await tapLabel('−1 day', 'radio');
    await tap('common.done');
    await toggle('offline');
    await tap('editor.tools.map');
    await tap('place.myLocation');
    await tap('pin.useThisSpot');
    await capture('map-image-unavailable');
    await tap('editor.preview');
    await waitForImage();
    await capture('notices');

    await toggle('offline');
    await tap('common.retry');
    await tap('preview.changeDate');
    await tap('dateTime.tomorrow', 'radio');
    await tap('common.done');
    await tap('faces.hide');
    await waitForImage();
    await tap('preview.save');
    await capture('saved');
    await tap('layout.photoOnly', 'radio');
    await waitForImage();
    await capture('photo-only');
    await toggle('photosDenied');
    await tap('preview.save');
    await capture('save-denied');
    await tap('common.notNow');
    await toggle('storageFull');
    await tap('layout.card', 'radio');
    await page.getByText(t('preview.failedTitle')).waitFor();
    await capture('failed');
  },
);

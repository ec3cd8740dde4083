import { createSolidJpeg } from '../../test/support/testImages';
import { chooseFile } from '../support/app';
import { defineScenario } from './captureSession';

defineScenario(
  'editor',
  async ({
    tapControl,
    tapLabel,
    fillField,
    captureScreenshot,
    startMeetingCard,
    toggleCondition,
  }) => {
    await startMeetingCard();
    await captureScreenshot('first-use');
    await tapControl('common.gotIt');
    await tapControl('editor.tools.arrow');
    await captureScreenshot('arrow-selected');
    await tapControl('editor.thickness.title');
    await captureScreenshot('thickness');
    await tapControl('editor.tools.text');
    await tapControl('canvas.actions.editText');
    await captureScreenshot('label');
    await tapControl('common.done');

    await toggleCondition('stalled');
    await tapControl('editor.tools.faces');
    await captureScreenshot('faces-loading');
    await tapControl('editor.tools.readText');
    await captureScreenshot('read-text-loading');
    await toggleCondition('stalled');
    await captureScreenshot('read-text');
    await tapControl('details.fields.title');
    await tapControl('editor.tools.mosaic');
    await captureScreenshot('mosaic-selected');

    await tapControl('details.edit');
    await captureScreenshot('details');
    await fillField('details.fields.title', 'W'.repeat(70));
    await fillField(
      'details.fields.landmark',
      'Under the big clock, between the ticket gates and the bakery',
    );
    await fillField('details.fields.note', 'Wait by the yellow line. '.repeat(25));
    await captureScreenshot('details-longest');
    await tapControl('common.done');

    await tapControl('editor.tools.dateTime');
    await captureScreenshot('date-none');
    await tapControl('dateTime.tomorrow', 'radio');
    await tapControl('dateTime.modes.time');
    await captureScreenshot('date-and-time');
    await tapControl('common.done');
    await tapControl('editor.tools.layout');
    await captureScreenshot('layout');
    await tapControl('layout.cardLanguage');
    await captureScreenshot('card-language');
    await tapControl('layout.sameAsApp', 'radio');
    await tapControl('editor.tools.crop');
    await tapLabel('1:1', 'radio');
    await captureScreenshot('crop');
    await toggleCondition('storageFull');
    await tapControl('crop.apply');
    await captureScreenshot('storage-full');
  },
);

defineScenario(
  'detection',
  async ({ page, tapControl, captureScreenshot, startMeetingCard, toggleCondition }) => {
    await startMeetingCard('Guesthouse entrance');
    await toggleCondition('visionFails');
    await tapControl('editor.tools.faces');
    await captureScreenshot('faces-failed');
    await tapControl('editor.tools.readText');
    await captureScreenshot('read-text-failed');
    await tapControl('common.done');
    await toggleCondition('visionFails');
    await tapControl('editor.tools.faces');
    await captureScreenshot('no-faces');
    await tapControl('common.back');

    await tapControl('home.newMeetingCard');
    await tapControl('photoSource.library');
    await chooseFile(page, await createSolidJpeg({ width: 900, height: 600 }));
    await tapControl('editor.tools.readText');
    await captureScreenshot('read-text-empty');
    await tapControl('common.done');
    await tapControl('common.back');

    await startMeetingCard();
    await tapControl('editor.tools.faces');
    await captureScreenshot('faces-hidden');
  },
);

defineScenario(
  'preview',
  async ({
    page,
    t,
    tapControl,
    tapLabel,
    fillField,
    captureScreenshot,
    startMeetingCard,
    toggleCondition,
  }) => {
    const waitForImage = () => page.getByLabel(t('preview.image')).first().waitFor();
    await startMeetingCard();
    await tapControl('editor.tools.arrow');
    await tapControl('details.edit');
    await fillField('details.fields.title', 'Central Station, Gate B');
    await fillField('details.fields.landmark', 'In front of the ticket gates');
    await tapControl('common.done');
    await tapControl('editor.tools.dateTime');
    await tapControl('dateTime.today', 'radio');
    await tapControl('dateTime.modes.date');
    await tapLabel('−1 day', 'radio');
    await tapControl('common.done');
    await toggleCondition('offline');
    await tapControl('editor.tools.map');
    await tapControl('place.myLocation');
    await tapControl('pin.useThisSpot');
    await captureScreenshot('map-image-unavailable');
    await tapControl('editor.preview');
    await waitForImage();
    await captureScreenshot('notices');

    await toggleCondition('offline');
    await tapControl('common.retry');
    await tapControl('preview.changeDate');
    await tapControl('dateTime.tomorrow', 'radio');
    await tapControl('common.done');
    await tapControl('faces.hide');
    await waitForImage();
    await tapControl('preview.save');
    await captureScreenshot('saved');
    await tapControl('layout.photoOnly', 'radio');
    await waitForImage();
    await captureScreenshot('photo-only');
    await toggleCondition('photosDenied');
    await tapControl('preview.save');
    await captureScreenshot('save-denied');
    await tapControl('common.notNow');
    await toggleCondition('storageFull');
    await tapControl('layout.card', 'radio');
    await page.getByText(t('preview.failedTitle')).waitFor();
    await captureScreenshot('failed');
  },
);

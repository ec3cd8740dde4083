import { dragFinger } from '../support/touch';
import { defineScenario } from './captureSession';

defineScenario(
  'place',
  async ({ page, tapControl, tapLabel, captureScreenshot, startMeetingCard, toggleCondition }) => {
    const search = (query: string) => page.getByRole('searchbox').fill(query);
    await startMeetingCard();
    await tapControl('editor.tools.map');
    await captureScreenshot('intro');
    await toggleCondition('stalled');
    await search('Shin');
    await captureScreenshot('loading');
    await toggleCondition('stalled');
    await search('zzzzqq');
    await captureScreenshot('no-results');
    await search('https://maps.app.goo.gl/abc123');
    await captureScreenshot('short-link');
    await search('35.689607, 139.700571');
    await captureScreenshot('coordinates');
    await toggleCondition('locationDenied');
    await tapControl('place.myLocation');
    await captureScreenshot('location-denied');
    await tapControl('common.notNow');
    await toggleCondition('locationDenied');
    await toggleCondition('offline');
    await search('Springfield');
    await captureScreenshot('offline');
    await tapControl('place.myLocation');
    await captureScreenshot('pin-offline');
    await tapControl('common.back');
    await toggleCondition('offline');

    await search('Kamata');
    await captureScreenshot('results');
    await tapLabel('Kamata Station');
    await dragFinger(page, { x: 160, y: 200 }, { x: 40, y: 40 });
    await captureScreenshot('pin-moved');
    await tapControl('pin.editName');
    await captureScreenshot('pin-name');
    await tapControl('common.done');
    await tapControl('pin.useThisSpot');
    await tapControl('editor.tools.map');
    await captureScreenshot('options');
    await tapControl('place.change');
    await captureScreenshot('recent');
    await tapControl('place.pickOnMap');
    await captureScreenshot('pin-approximate');
  },
);

defineScenario(
  'route',
  async ({ page, t, tapControl, tapLabel, fillField, pickSamples, captureScreenshot }) => {
    await tapControl('home.newRouteCard');
    await pickSamples('Station gate');
    await captureScreenshot('one-step');
    await tapControl('route.addStep');
    await pickSamples('Street corner', 'Car park', 'Guesthouse entrance');
    await tapControl('directions.straight');
    await captureScreenshot('direction');
    await tapControl('directions.arrive', 'radio');
    await tapControl('route.addInstruction');
    await fillField('route.instruction', 'Ring the bell by the green door. '.repeat(4));
    await captureScreenshot('instruction-longest');
    await tapControl('common.done');
    await captureScreenshot('four-steps');
    await tapLabel(t('route.stepActions', { number: 2 }));
    await captureScreenshot('step-actions');
    await tapControl('route.markUpPhoto');
    await tapControl('editor.tools.arrow');
    await captureScreenshot('step-editor');
    await tapControl('common.done');
    await tapControl('route.addDestination');
    await tapControl('place.myLocation');
    await tapControl('pin.useThisSpot');
    await page.getByText(t('layout.cardLanguage')).scrollIntoViewIfNeeded();
    await captureScreenshot('details');
    await tapControl('editor.preview');
    await page.getByLabel(t('preview.image')).first().waitFor();
    await captureScreenshot('preview');
  },
);

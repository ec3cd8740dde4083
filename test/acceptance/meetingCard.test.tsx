import { screen } from '@testing-library/react-native';

import {
  chooseCentralStation,
  launchApp,
  openPreview,
  press,
  pressElement,
  readStoredCard,
  relaunchApp,
  setCondition,
  setTitle,
  shareCard,
  startMeetingCard,
  waitForEditor,
} from '../support/appDriver';
import { rotateSelection } from '../support/canvasGestures';
import { decodeQrCode } from '../support/qrDecoder';
import { createSolidJpeg, decodePixels, getColorDistance } from '../support/testImages';

test('1: a fresh install shows the empty message and no cards', async () => {
  await launchApp();

  expect(await screen.findByText('No cards yet — start from a photo')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Favorite' })).toBeNull();
});

test('2: a library photo opens in the Editor and is a draft in History', async () => {
  await startMeetingCard();
  expect(screen.getByTestId('editor-canvas')).toBeOnTheScreen();

  await press('Back');

  expect(
    await screen.findByRole('button', { name: /^Untitled card, Today.*Draft$/ }),
  ).toBeOnTheScreen();
});

test('3: an arrow rotated by 45° is still at 45° after reopening', async () => {
  const phone = await startMeetingCard();
  await press('Arrow');
  await rotateSelection(45);

  await relaunchApp(phone);
  await press(/^Untitled card/);
  await waitForEditor();
  // A further edit stores the card as the Editor loaded it.
  await press('Circle');

  const [arrow] = (await readStoredCard(phone)).layers[0].annotations;
  expect(arrow).toMatchObject({ type: 'arrow', rotation: 45 });
});

test('4: Faces hides two faces, and one Undo removes both mosaics', async () => {
  const phone = await startMeetingCard();

  await press('Faces');
  expect(await screen.findByText('2 faces hidden')).toBeOnTheScreen();
  const mosaic = { type: 'mosaic', source: 'faceDetect' };
  expect((await readStoredCard(phone)).layers[0].annotations).toMatchObject([mosaic, mosaic]);

  await pressElement(screen.getByText('Undo'));
  expect((await readStoredCard(phone)).layers[0].annotations).toEqual([]);
});

test('5: a line read from a sign becomes the title', async () => {
  const phone = await startMeetingCard();

  await press('Read text');
  await press('Gate B');
  await press('Title');

  expect(screen.getByRole('button', { name: /^Edit card details, Gate B/ })).toBeOnTheScreen();
  expect((await readStoredCard(phone)).title).toBe('Gate B');
});

test('9: Photo only shares the annotated photo without frame, map or QR code', async () => {
  const photoColor = [0x60, 0x80, 0xa0];
  const arrowColor = [0xe5, 0x32, 0x2d];
  const phone = await startMeetingCard(
    await createSolidJpeg({ width: 1200, height: 900 }, '#6080A0'),
  );
  await press('Arrow');
  await setTitle('West Exit');
  await chooseCentralStation();
  await press('Use this spot');
  await openPreview();

  await press('Photo only', 'radio');
  const sharedBytes = await shareCard(phone);

  const image = await decodePixels(sharedBytes);
  expect(image).toMatchObject({ width: 1200, height: 900 });
  expect(getColorDistance(image.getColor(600, 470), arrowColor)).toBeLessThan(16);
  expect(getColorDistance(image.getColor(0, 0), photoColor)).toBeLessThan(6);
  expect(getColorDistance(image.getColor(1199, 899), photoColor)).toBeLessThan(6);
  expect(await decodeQrCode(sharedBytes)).toBeNull();
});

test('10: Save to Photos without permission explains, offers Settings and saves nothing', async () => {
  const phone = await startMeetingCard();
  await setCondition(phone, 'photosDenied', true);
  await openPreview();

  await press('Save to Photos');
  expect(await screen.findByText(/needs permission to add this card/)).toBeOnTheScreen();
  await press('Open Settings');

  expect(phone.device.store.getState()).toMatchObject({ savedPaths: [], settingsOpenCount: 1 });
  expect((await readStoredCard(phone)).status).toBe('draft');
});

test('11: a starred card that is deleted leaves History and Favorites', async () => {
  await startMeetingCard();
  await setTitle('West Exit');
  await press('Back');
  await press('Favorite', 'switch');
  await press('Favorites');
  expect(await screen.findByRole('button', { name: /^West Exit/ })).toBeOnTheScreen();
  await press('History');

  await pressElement(screen.getAllByTestId('swipe-delete', { includeHiddenElements: true })[0]);
  await press('Delete');

  expect(await screen.findByText('No cards yet — start from a photo')).toBeOnTheScreen();
  await press('Favorites');
  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});

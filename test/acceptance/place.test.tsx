import { screen } from '@testing-library/react-native';

import {
  chooseCentralStation,
  openPreview,
  press,
  setCondition,
  shareCard,
  startMeetingCard,
} from '../support/appDriver';
import { dragMap } from '../support/mapGestures';
import { applyMessengerCompression, decodeQrCode } from '../support/qrDecoder';
import { decodePixels, getColorDistance } from '../support/testImages';

/** The fake map's pin is the only red on a card without annotations. */
async function hasMapPin(imageBytes: Uint8Array) {
  const { width, height, getColor } = await decodePixels(imageBytes);
  for (let y = 0; y < height; y += 4) {
    for (let x = 0; x < width; x += 4) {
      if (getColorDistance(getColor(x, y), [0xe5, 0x32, 0x2d]) < 8) return true;
    }
  }
  return false;
}

test('6: a searched and adjusted place puts a map and a QR code with its coordinates on the card', async () => {
  const phone = await startMeetingCard();
  await chooseCentralStation();
  await dragMap({ x: -100, y: 50 });
  await press('Use this spot');
  await openPreview();

  const sharedBytes = await shareCard(phone);

  const expectedLink = 'https://maps.apple.com/?ll=35.681736,139.768125&q=Central%20Station';
  expect(await decodeQrCode(sharedBytes)).toBe(expectedLink);
  expect(await decodeQrCode(await applyMessengerCompression(sharedBytes))).toBe(expectedLink);
  expect(await hasMapPin(sharedBytes)).toBe(true);
});

test('7: Place search in airplane mode says that it needs a connection', async () => {
  const phone = await startMeetingCard();
  await setCondition(phone, 'offline', true);

  await press('Map');

  expect(await screen.findByText('Search needs a connection')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import {
  chooseCentralStation,
  createBlankPhoto,
  openPreview,
  press,
  pressElement,
  readStoredCard,
  relaunchApp,
  setCondition,
  setTitle,
  shareCard,
  startBlankCard,
  startMeetingCard,
  startRouteCard,
} from '../../../test/support/appDriver';
import { readSample } from '../../../test/support/testPhone';

async function previewBlankCard() {
  const phone = await startBlankCard();
  await openPreview();
  return phone;
}

describe('status', () => {
  test('sharing marks the card as exported without changing its edit date', async () => {
    const phone = await previewBlankCard();
    const { updatedAt } = await readStoredCard(phone);

    await shareCard(phone);

    expect(await readStoredCard(phone)).toMatchObject({ status: 'exported', updatedAt });
  });

  test('saving to Photos confirms and marks the card as exported', async () => {
    const phone = await previewBlankCard();

    await press('Save to Photos');

    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
    expect((await readStoredCard(phone)).status).toBe('exported');
  });

  test('a later edit returns the card to draft', async () => {
    const phone = await previewBlankCard();
    await shareCard(phone);
    await press('Back');

    await press('Arrow');

    expect((await readStoredCard(phone)).status).toBe('draft');
  });

  test('starring is not an edit', async () => {
    const phone = await previewBlankCard();
    await shareCard(phone);

    await press('Favorite', 'switch');

    expect(await readStoredCard(phone)).toMatchObject({ isFavorite: true, status: 'exported' });
  });
});

test('looking at Photo only is not an edit', async () => {
  const phone = await previewBlankCard();
  await shareCard(phone);

  await press('Photo only', 'radio');

  expect(await readStoredCard(phone)).toMatchObject({ layout: 'photoOnly', status: 'exported' });
});

test('Share sends the file that Preview displays', async () => {
  const phone = await previewBlankCard();

  await shareCard(phone);

  const [sharedPath] = phone.device.store.getState().sharedPaths;
  expect(screen.getByLabelText('The image you will share').props.source.uri).toBe(
    phone.services.files.getUri(sharedPath),
  );
});

test('Share tapped twice opens one share sheet', async () => {
  const phone = await previewBlankCard();
  const shareButton = screen.getByRole('button', { name: 'Share' });

  await pressElement(shareButton);
  await pressElement(shareButton, { delayMs: 150 });

  expect(phone.device.store.getState().sharedPaths).toHaveLength(1);
});

test('a card can be shared again', async () => {
  const phone = await previewBlankCard();
  await shareCard(phone);

  await shareCard(phone);

  expect(phone.device.store.getState().sharedPaths).toHaveLength(2);
});

test('a route whose last photo is missing shows an error and cannot be shared', async () => {
  const photo = await createBlankPhoto();
  const phone = await startRouteCard([photo, photo, photo, photo]);
  phone.fileContents.delete((await readStoredCard(phone)).layers[3].sourceUri);
  await relaunchApp(phone);
  await press(/^Untitled card/);

  await press('Preview');

  expect(await screen.findByText("Couldn't make the image")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeDisabled();
});

describe('face check', () => {
  test('it reports visible faces, changes nothing and does not block sharing', async () => {
    const phone = await startMeetingCard();
    await openPreview();
    await screen.findByText('2 faces are still visible');

    await shareCard(phone);

    expect((await readStoredCard(phone)).layers[0].annotations).toEqual([]);
  });

  test('Hide covers the faces of every step', async () => {
    const phone = await startRouteCard([readSample('station-gate'), readSample('street-corner')]);
    await openPreview();
    await screen.findByText('3 faces are still visible');

    await press('Hide');

    expect(await screen.findByText('3 faces hidden')).toBeOnTheScreen();
    const { layers } = await readStoredCard(phone);
    expect(layers.map(({ annotations }) => annotations.length)).toEqual([2, 1]);
    expect(screen.queryByText(/still visible/)).toBeNull();
  });

  test('after a tap on Hide, nothing is shared until every step is covered', async () => {
    const phone = await startRouteCard([readSample('station-gate'), readSample('street-corner')]);
    const { vision } = phone.services;
    const { detectFaces } = vision;
    let finishDetection;
    const pendingDetection = new Promise((resolve) => (finishDetection = resolve));
    vision.detectFaces = jest.fn(() => pendingDetection).mockImplementationOnce(detectFaces);
    await openPreview();

    await press('Hide');

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    await act(async () => finishDetection([]));
    expect(await screen.findByRole('button', { name: 'Share', disabled: false })).toBeOnTheScreen();
  });

  test('a failed check says so instead of implying that there are no faces', async () => {
    const phone = await startMeetingCard();
    await setCondition(phone, 'visionFails', true);

    await openPreview();

    expect(await screen.findByText(/^Couldn't check for faces/)).toBeOnTheScreen();
  });
});

test('a past date is pointed out', async () => {
  await startBlankCard();
  await press('Date/time');
  await press('Today', 'radio');
  await press(/^Date,/);
  await press('−1 day', 'radio');
  await press('Done');

  await openPreview();

  expect(screen.getByText('This date has already passed')).toBeOnTheScreen();
});

test('Copy details puts the title, coordinates and link on the clipboard', async () => {
  const phone = await startBlankCard();
  await setTitle('West Exit');
  await chooseCentralStation();
  await press('Use this spot');
  await openPreview();

  await press('Copy details');

  expect((await phone.services.clipboard.readText()).split('\n')).toEqual([
    'West Exit',
    '',
    'Central Station',
    '1 Station Rd',
    '35.681236, 139.767125',
    'https://maps.apple.com/?ll=35.681236,139.767125&q=Central%20Station',
  ]);
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { DEVICE_POSITION } from '../../../dev/fakes/createFakeServices';
import {
  addMeetingCard,
  chooseCentralStation,
  createBlankPhoto,
  flushUpdates,
  openPreview,
  press,
  pressElement,
  readStoredCard,
  setCondition,
  shareCard,
  startBlankCard,
  typeText,
} from '../../../test/support/appDriver';
import { dragMap } from '../../../test/support/mapGestures';
import { createMapImage } from '../../../test/support/mapImage';
import { decodeQrCode } from '../../../test/support/qrDecoder';
import { createTestPhone } from '../../../test/support/testPhone';

const search = (query: string) => typeText('Station, landmark or town', query);
const readPlace = async (phone) => (await readStoredCard(phone)).place;

async function openSearch(phone = createTestPhone()) {
  await startBlankCard(phone);
  await press('Map');
  return phone;
}

async function startCardAtCentralStation(phone = createTestPhone()) {
  await startBlankCard(phone);
  await chooseCentralStation();
  await press('Use this spot');
  return phone;
}

/** Replaces `service[method]` and returns the functions that resolve its calls, in call order. */
function deferCalls(service, method: string) {
  const resolvers = [];
  service[method] = () => new Promise((resolve) => resolvers.push(resolve));
  return resolvers;
}

/** Fires the pending timer of `delayMs` without waiting for it. */
async function expireTimer(setTimeoutSpy, delayMs: number) {
  const [callback] = setTimeoutSpy.mock.calls.findLast(([, delay]) => delay === delayMs);
  await act(async () => callback());
  await flushUpdates();
}

describe('search', () => {
  test('a result has no distance without an origin', async () => {
    await openSearch();

    await search('Harbour');

    expect(
      await screen.findByRole('button', { name: 'Harbour Station, 8 Quay St' }),
    ).toBeOnTheScreen();
  });

  test("the distance is measured from the card's place", async () => {
    await startCardAtCentralStation(createTestPhone({ localeTag: 'en-GB' }));
    await press('Map');
    await press('Choose another place');

    await search('Harbour');

    expect(await screen.findByText('3 km')).toBeOnTheScreen();
  });

  test('a stale reply does not replace a newer one', async () => {
    const phone = createTestPhone();
    const [central, harbour] = await phone.services.placeSearch.search('Station', null);
    const replies = deferCalls(phone.services.placeSearch, 'search');
    await openSearch(phone);
    await search('Cen');
    await search('Har');

    await act(async () => replies[1]([harbour]));
    await act(async () => replies[0]([central]));
    await flushUpdates();

    expect(screen.getByText('Harbour Station')).toBeOnTheScreen();
    expect(screen.queryByText('Central Station')).toBeNull();
  });

  test('an error shows the connection message', async () => {
    const phone = await openSearch();
    await setCondition(phone, 'searchFails', true);

    await search('Central');

    expect(await screen.findByText('Search needs a connection')).toBeOnTheScreen();
  });

  test('a failed search can be retried', async () => {
    const phone = await openSearch();
    await setCondition(phone, 'searchFails', true);
    await search('Central');
    await setCondition(phone, 'searchFails', false);

    await press('Retry');

    expect(await screen.findByText('Central Station')).toBeOnTheScreen();
  });

  test('a slow reply shows a spinner, then the connection message at 8 s', async () => {
    const phone = await openSearch();
    await setCondition(phone, 'stalled', true);
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    await search('Central');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await expireTimer(setTimeoutSpy, 8000);
    setTimeoutSpy.mockRestore();

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });

  test('no results points to the other options', async () => {
    await openSearch();

    await search('Atlantis');

    expect(await screen.findByText(/use My location, Pick on map or Paste link/)).toBeOnTheScreen();
  });

  test('the query is still there after going back from Pin adjust', async () => {
    await startBlankCard();
    await chooseCentralStation();

    await press('Back');

    expect(screen.getByDisplayValue('Central Station')).toBeOnTheScreen();
  });

  test("another card's place is offered before typing", async () => {
    const phone = await startCardAtCentralStation();
    await press('Back');
    await addMeetingCard(phone, await createBlankPhoto());

    await press('Map');

    expect(await screen.findByRole('button', { name: /^Central Station/ })).toBeOnTheScreen();
  });
});

describe('without a search result', () => {
  test('My location gives a working QR code offline', async () => {
    const phone = await openSearch();
    await setCondition(phone, 'offline', true);
    await press('My location');
    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();

    await press('Use this spot');
    await openPreview();

    const { lat, lon } = DEVICE_POSITION;
    expect(await decodeQrCode(await shareCard(phone))).toContain(`?ll=${lat},${lon}&q=`);
  });

  test('a denied location permission leads to the system settings', async () => {
    const phone = await openSearch();
    await setCondition(phone, 'locationDenied', true);

    await press('My location');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('a location that times out shows a message', async () => {
    const phone = await openSearch();
    await setCondition(phone, 'stalled', true);
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    await press('My location');

    await expireTimer(setTimeoutSpy, 15_000);
    setTimeoutSpy.mockRestore();

    expect(screen.getByText(/^Couldn't find your location/)).toBeOnTheScreen();
  });

  test('Paste link reads the clipboard', async () => {
    const phone = await openSearch();
    await phone.services.clipboard.writeText('See you at geo:48.858222,2.2945 soon');

    await press('Paste link');
    await press('Use this spot');

    expect(await readPlace(phone)).toMatchObject({ lat: 48.858222, lon: 2.2945 });
  });

  test.each([
    ['https://maps.app.goo.gl/abc123', /holds no usable coordinates/],
    ['91.000001, 139.700571', /between -90 and 90/],
  ])('%s is refused with an explanation', async (text, expectedMessage) => {
    await openSearch();

    await search(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('Pick on map without an origin needs a move before the spot can be used', async () => {
    await openSearch();
    await press('Pick on map');
    expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();

    await dragMap({ x: 100, y: 0 });

    expect(screen.getByRole('button', { name: 'Use this spot' })).toBeEnabled();
  });
});

describe('Pin adjust', () => {
  test('a town asks the user to check the pin', async () => {
    await openSearch();
    await search('Springfield');

    await press(/^Springfield/);

    expect(screen.getByText('This position is approximate. Check the pin.')).toBeOnTheScreen();
  });

  test('longitude 181 is stored as -179', async () => {
    const phone = await openSearch();
    await search('10.000000, 179.000000');
    await press(/^Use these coordinates/);

    await dragMap({ x: -200_000, y: 0 });
    await press('Use this spot');

    expect(await readPlace(phone)).toMatchObject({ lat: 10, lon: -179 });
  });

  test('an edited name is encoded in the link', async () => {
    const phone = await startBlankCard();
    await chooseCentralStation();
    await press('Edit name and address');
    await typeText('Name', '100% &q=x');
    await press('Done');

    await press('Use this spot');

    expect((await readPlace(phone)).mapsLink).toMatch(/&q=100%25%20%26q%3Dx$/);
  });

  test('Back in the Editor afterwards leads to Home', async () => {
    await startCardAtCentralStation();

    await press('Back');

    expect(screen.getByRole('button', { name: 'History' })).toBeOnTheScreen();
  });

  test('a removed place comes back with Undo', async () => {
    const phone = await startCardAtCentralStation();
    const place = await readPlace(phone);
    await press('Map');
    await press('Remove place');
    expect(await readPlace(phone)).toBeNull();

    await pressElement(screen.getByText('Undo'));

    expect(await readPlace(phone)).toEqual(place);
  });
});

describe('map image', () => {
  test('a failure keeps the link, and Preview offers a retry', async () => {
    const phone = await startBlankCard();
    await chooseCentralStation();
    await setCondition(phone, 'mapFails', true);
    await press('Use this spot');
    expect(await screen.findByText('Map image unavailable — link and QR kept')).toBeOnTheScreen();
    await openPreview();
    await setCondition(phone, 'mapFails', false);

    await press('Retry');

    expect((await readPlace(phone)).mapImageUri).not.toBeNull();
  });

  test('a stalled download fails at 10 s', async () => {
    const phone = await startBlankCard();
    await chooseCentralStation();
    await setCondition(phone, 'stalled', true);
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    await press('Use this spot');

    await expireTimer(setTimeoutSpy, 10_000);
    setTimeoutSpy.mockRestore();

    expect(screen.getByText('Map image unavailable — link and QR kept')).toBeOnTheScreen();
  });

  test('the request holds the coordinates only', async () => {
    const phone = createTestPhone();
    const downloadImage = jest.spyOn(phone.services.maps, 'downloadImage');

    await startCardAtCentralStation(phone);

    expect(downloadImage.mock.calls[0][0]).toEqual({ lat: 35.681236, lon: 139.767125 });
  });

  test('an image that arrives after the card was closed is stored with it', async () => {
    const phone = createTestPhone();
    const downloads = deferCalls(phone.services.maps, 'downloadImage');
    await startCardAtCentralStation(phone);
    await press('Back');

    await act(async () => downloads[0](await createMapImage()));

    expect(phone.fileContents.has((await readPlace(phone)).mapImageUri)).toBe(true);
  });

  test('renaming the place offline keeps its image', async () => {
    const phone = await startCardAtCentralStation();
    const { mapImageUri } = await readPlace(phone);
    await setCondition(phone, 'offline', true);
    await press('Map');
    await press(/^Move the pin/);
    await press('Edit name and address');
    await typeText('Name', 'North Gate');
    await press('Done');

    await press('Use this spot');

    expect(await readPlace(phone)).toMatchObject({ name: 'North Gate', mapImageUri });
  });

  test('Share waits for the download, so the shared file is not replaced', async () => {
    const phone = createTestPhone();
    const downloads = deferCalls(phone.services.maps, 'downloadImage');
    await startCardAtCentralStation(phone);
    await openPreview();
    await press('Share');

    await act(async () => downloads[0](await createMapImage()));
    await waitFor(() => expect(phone.device.store.getState().sharedPaths).toHaveLength(1));
    await flushUpdates();

    expect(phone.fileContents.has(phone.device.store.getState().sharedPaths[0])).toBe(true);
  });

  test('a late image does not attach to a newer pin', async () => {
    const phone = createTestPhone();
    const downloads = deferCalls(phone.services.maps, 'downloadImage');
    await startCardAtCentralStation(phone);
    await press('Map');
    await press(/^Move the pin/);
    await dragMap({ x: 100, y: 0 });
    await press('Use this spot');

    await act(async () => downloads[0](await createMapImage()));

    expect((await readPlace(phone)).mapImageUri).toBeNull();
  });
});

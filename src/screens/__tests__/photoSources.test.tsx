import { act, screen } from '@testing-library/react-native';

import {
  changeAppState,
  createBlankPhoto,
  flushUpdates,
  launchApp,
  pickFromLibrary,
  press,
  readStoredCard,
  relaunchApp,
  setCondition,
  setTitle,
  startBlankCard,
  startRouteCard,
  typeText,
  waitForEditor,
} from '../../../test/support/appDriver';
import { createTestPhone } from '../../../test/support/testPhone';

const NOT_AN_IMAGE = new TextEncoder().encode('This is not an image.');

describe('library', () => {
  test('an unreadable file shows a message and leaves nothing behind', async () => {
    const phone = await launchApp();
    await press('New meeting card');

    await pickFromLibrary(phone, [NOT_AN_IMAGE]);

    expect(await screen.findByText("Couldn't open this image")).toBeOnTheScreen();
    expect(await phone.readStoredCards()).toEqual([]);
    expect(phone.fileContents.size + phone.device.incomingFiles.size).toBe(0);
  });

  test('an oversized file is refused with the limit', async () => {
    const phone = createTestPhone();
    phone.services.incomingFiles.getByteCount = async () => 100_000_001;
    await launchApp(phone);
    await press('New meeting card');

    await pickFromLibrary(phone, [await createBlankPhoto()]);

    expect(await screen.findByText(/70 megapixels and 100 MB/)).toBeOnTheScreen();
  });

  test('cancelling the picker creates no card', async () => {
    const phone = await launchApp();
    await press('New meeting card');

    await pickFromLibrary(phone, []);

    expect(await phone.readStoredCards()).toEqual([]);
  });

  test('a pick for step 3 that outlives the process is added after steps 1 and 2', async () => {
    const photo = await createBlankPhoto();
    const phone = await startRouteCard([photo, photo]);
    const { layers } = await readStoredCard(phone);
    await press(/Add step/);
    await press(/^Library/);
    phone.services.photoLibrary.getPendingPhotos = async () => [
      phone.device.addIncomingFile(photo),
    ];

    await relaunchApp(phone);

    expect(await screen.findByRole('button', { name: 'Add step · 3 of 4' })).toBeOnTheScreen();
    expect((await readStoredCard(phone)).layers.slice(0, 2)).toEqual(layers);
  });
});

describe('camera', () => {
  async function openCamera(phone = createTestPhone()) {
    await launchApp(phone);
    await press('New meeting card');
    await press(/^Camera/);
    return phone;
  }

  async function openDeniedCamera() {
    const phone = createTestPhone();
    phone.device.setCondition('cameraDenied', true);
    return openCamera(phone);
  }

  test('Use photo opens the Editor, from which Back leads to Home', async () => {
    await openCamera();
    await press('Take photo');

    await press('Use photo');
    await waitForEditor();
    await press('Back');

    expect(await screen.findByRole('button', { name: /^Untitled card/ })).toBeOnTheScreen();
  });

  test('a photo that could not be stored can be used again', async () => {
    const phone = await openCamera();
    await press('Take photo');
    await setCondition(phone, 'storageFull', true);
    await press('Use photo');
    await setCondition(phone, 'storageFull', false);

    await press('Use photo');
    await waitForEditor();

    expect(await phone.readStoredCards()).toHaveLength(1);
  });

  test('Retake discards the photo', async () => {
    const phone = await openCamera();
    await press('Take photo');

    await press('Retake');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    expect(phone.device.incomingFiles.size).toBe(0);
  });

  test('the flash button goes to the next mode', async () => {
    await openCamera();

    await press('Flash off');

    expect(screen.getByRole('button', { name: 'Flash auto' })).toBeOnTheScreen();
  });

  test('a denied permission leads to the system settings', async () => {
    const phone = await openDeniedCamera();

    await press('Open Settings');

    expect(screen.getByText('Allow camera access')).toBeOnTheScreen();
    expect(phone.device.store.getState().settingsOpenCount).toBe(1);
  });

  test('the permission is checked again on return to the app', async () => {
    const phone = await openDeniedCamera();
    await setCondition(phone, 'cameraDenied', false);

    await changeAppState('active');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});

describe('shared-in photo', () => {
  async function sharePhotoIn(phone, bytes) {
    await act(async () => phone.device.sharePhotoIn(bytes));
    await flushUpdates();
  }

  test('at cold start it opens one new meeting card and deletes the temporary copy', async () => {
    const phone = createTestPhone();
    phone.device.sharePhotoIn(await createBlankPhoto());

    await launchApp(phone);
    await waitForEditor();

    expect((await readStoredCard(phone)).kind).toBe('meeting');
    expect(phone.device.incomingFiles.size).toBe(0);
  });

  test('during an edit it opens one new card and keeps the edit', async () => {
    const phone = await startBlankCard();
    await press('Text');
    await press('Edit text');
    await typeText('Text on the photo', 'Exit 3');

    await sharePhotoIn(phone, await createBlankPhoto());
    await waitForEditor();
    await flushUpdates();

    expect(await phone.readStoredCards()).toMatchObject([
      { layers: [{ annotations: [{ text: 'Exit 3' }] }] },
      { layers: [{ annotations: [] }] },
    ]);
  });

  test('a corrupt share shows a message and leaves the open card open', async () => {
    const phone = await startBlankCard();
    await setTitle('West Exit');

    await sharePhotoIn(phone, NOT_AN_IMAGE);

    expect(await screen.findByText("Couldn't open this image")).toBeOnTheScreen();
    expect(screen.getByText('West Exit')).toBeOnTheScreen();
  });
});

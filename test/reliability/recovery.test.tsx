import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { MIGRATIONS } from '../../src/storage/migrations';
import {
  changeAppState,
  chooseCentralStation,
  launchApp,
  openPreview,
  performAccessibilityAction,
  pickFromLibrary,
  press,
  readStoredCard,
  setCondition,
  setTitle,
  startMeetingCard,
  waitForEditor,
} from '../support/appDriver';
import { openNodeDatabase } from '../support/nodeDatabase';
import {
  createSmallPhoto,
  editFields,
  expectFilesToMatchRows,
  importCard,
  setPlaceWithMap,
  startApp,
} from '../support/runtimeDriver';
import { createTestPhone } from '../support/testPhone';

/** Stores the cards "Intact" and "Damaged". */
async function storeTwoCards(phone = createTestPhone()) {
  const app = await startApp(phone);
  for (const title of ['Intact', 'Damaged']) {
    await importCard(app, 'meeting');
    editFields(app, { title });
  }
  await setPlaceWithMap(app, await createSmallPhoto());
  const damagedCard = app.drafts.getOpenCard();
  await app.drafts.closeCard();
  return { phone, damagedCard };
}

describe('a card with an unreadable row', () => {
  async function launchWithUnreadableRow() {
    const { phone } = await storeTwoCards();
    await phone.database.execAsync(`UPDATE cards SET updatedAt = '?' WHERE title = 'Damaged'`);
    return launchApp(phone);
  }

  test('shows a message, and the other card opens', async () => {
    await launchWithUnreadableRow();

    await press(/^Damaged/);
    expect(await screen.findByText(/^Couldn't open this card/)).toBeOnTheScreen();

    await press(/^Intact/);
    expect(await screen.findByTestId('editor-canvas')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const phone = await launchWithUnreadableRow();

    await performAccessibilityAction(/^Damaged/, 'delete');
    await press('Delete');

    expect(await screen.findByText('Card deleted')).toBeOnTheScreen();
    expect((await readStoredCard(phone)).title).toBe('Intact');
    await expectFilesToMatchRows(phone);
  });
});

describe('a card with a missing image', () => {
  async function launchWithoutFile(getPath) {
    const { phone, damagedCard } = await storeTwoCards();
    phone.fileContents.delete(getPath(damagedCard));
    await launchApp(phone);
    await press(/^Damaged/);
    return phone;
  }

  test('reports its photo, and the other card opens', async () => {
    await launchWithoutFile((card) => card.layers[0].sourceUri);
    expect(await screen.findByText('This photo is missing')).toBeOnTheScreen();

    await press('Back');
    await press(/^Intact/);

    expect(await screen.findByTestId('editor-canvas')).toBeOnTheScreen();
  });

  test('takes a new photo and keeps its other content', async () => {
    const phone = await launchWithoutFile((card) => card.layers[0].sourceUri);

    await press('Add a photo');
    await pickFromLibrary(phone, [await createSmallPhoto()]);
    await waitForEditor();

    expect((await phone.readStoredCards())[1]).toMatchObject({
      title: 'Damaged',
      place: { name: 'Central Station' },
    });
    await expectFilesToMatchRows(phone);
  });

  test('reports its map image in Preview', async () => {
    await launchWithoutFile((card) => card.place.mapImageUri);

    await openPreview();

    expect(screen.getByText('This card has no map image')).toBeOnTheScreen();
  });
});

test('a database from a newer version is refused, with a message and no changed byte', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'meetmark-'));
  const path = join(directory, 'meetmark.db');
  const { phone } = await storeTwoCards(createTestPhone({ database: openNodeDatabase(path) }));
  await phone.database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1};
    INSERT INTO pendingFileCleanups VALUES ('newer')`);
  phone.fileContents.set('cards/newer/photo.jpg', new Uint8Array(1));
  const bytes = readFileSync(path);
  const paths = [...phone.fileContents.keys()];

  render(<App services={phone.services} />);

  expect(await screen.findByText(/^Your cards were saved by a newer version/)).toBeOnTheScreen();
  phone.database.close();
  expect(readFileSync(path).equals(bytes)).toBe(true);
  expect([...phone.fileContents.keys()]).toEqual(paths);
  rmSync(directory, { recursive: true });
});

test('a render error shows the recovery screen and loses no edit, even an unsaved one', async () => {
  const phone = createTestPhone();
  phone.services.maps.MapView = () => {
    throw new Error('MapView failed to render.');
  };
  const printError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await startMeetingCard(await createSmallPhoto(), phone);
  await setCondition(phone, 'storageFull', true);
  await setTitle('West Exit');

  await chooseCentralStation();
  expect(await screen.findByText('Your cards and edits are safe.')).toBeOnTheScreen();
  await setCondition(phone, 'storageFull', false);
  await press('Back to Home');

  expect(await screen.findByRole('button', { name: /^West Exit/ })).toBeOnTheScreen();
  printError.mockRestore();
});

describe('an edit that storage had no space for', () => {
  async function makeUnsavedEdit() {
    const phone = await startMeetingCard(await createSmallPhoto());
    await setCondition(phone, 'storageFull', true);
    await setTitle('West Exit');
    await screen.findByText(/^Storage is full, so your changes aren't saved yet/);
    return phone;
  }

  test('is saved by Retry on Home', async () => {
    const phone = await makeUnsavedEdit();
    await press('Back');
    await setCondition(phone, 'storageFull', false);

    await press('Retry');

    expect((await readStoredCard(phone)).title).toBe('West Exit');
    expect(screen.queryByText(/^Storage is full/)).toBeNull();
  });

  test('is saved when the app goes to the background', async () => {
    const phone = await makeUnsavedEdit();
    await setCondition(phone, 'storageFull', false);

    await changeAppState('background');

    expect((await readStoredCard(phone)).title).toBe('West Exit');
  });
});

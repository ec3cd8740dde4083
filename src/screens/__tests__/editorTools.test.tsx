import { screen } from '@testing-library/react-native';

import {
  press,
  readStoredCard,
  relaunchApp,
  setCondition,
  startBlankCard,
  startMeetingCard,
  typeText,
  waitForEditor,
} from '../../../test/support/appDriver';
import { addDays, getDatePart, toLocalDateTime } from '../../domain/localDateTime';

const readLayer = async (phone) => (await readStoredCard(phone)).layers[0];

describe('Faces', () => {
  test('a photo without faces gets a message and no mosaic', async () => {
    const phone = await startBlankCard();

    await press('Faces');

    expect(await screen.findByText('No faces found')).toBeOnTheScreen();
    expect((await readLayer(phone)).annotations).toEqual([]);
  });

  test('a second run adds no duplicate regions', async () => {
    const phone = await startMeetingCard();
    await press('Faces');
    await screen.findByText('2 faces hidden');
    await press('Crop');
    await press('Cancel');

    await press('Faces');

    expect(await screen.findByText('The faces found are already hidden')).toBeOnTheScreen();
    expect((await readLayer(phone)).annotations).toHaveLength(2);
  });

  test('a failure says so and adds nothing', async () => {
    const phone = await startMeetingCard();
    await setCondition(phone, 'visionFails', true);

    await press('Faces');

    expect(await screen.findByText(/^Couldn't check for faces/)).toBeOnTheScreen();
    expect((await readLayer(phone)).annotations).toEqual([]);
  });

  test('a result that arrives after the user has left is dropped', async () => {
    const phone = await startMeetingCard();
    await setCondition(phone, 'stalled', true);
    await press('Faces');
    await press('Crop');
    await press('1:1', 'radio');
    await press('Apply');

    await setCondition(phone, 'stalled', false);

    expect((await readLayer(phone)).annotations).toEqual([]);
  });

  test('the Undo toast closes after a further edit, which it would otherwise revert', async () => {
    await startMeetingCard();
    await press('Faces');
    await screen.findByText('2 faces hidden');

    await press('Arrow');

    expect(screen.queryByText('2 faces hidden')).toBeNull();
  });

  test('the first use warns that distant faces can be missed', async () => {
    await startBlankCard();

    await press('Faces');

    expect(screen.getByText(/^Distant faces can be missed/)).toBeOnTheScreen();
  });
});

describe('Read text', () => {
  test('a line can become a label', async () => {
    const phone = await startMeetingCard();
    await press('Read text');
    await press('East Exit');

    await press('On photo');

    expect((await readLayer(phone)).annotations).toMatchObject([
      { type: 'text', text: 'East Exit', source: 'ocr' },
    ]);
  });

  test('a line is appended to the note', async () => {
    const phone = await startMeetingCard();
    await press(/^Edit card details/);
    await typeText('Note', 'Call me');
    await press('Done');
    await press('Read text');

    await press('Note');

    expect((await readStoredCard(phone)).note).toBe('Call me\nGate B');
  });

  test('a photo without text gets a message', async () => {
    await startBlankCard();

    await press('Read text');

    expect(await screen.findByText('No text found')).toBeOnTheScreen();
  });

  test('a failure can be retried', async () => {
    const phone = await startMeetingCard();
    await setCondition(phone, 'visionFails', true);
    await press('Read text');
    await setCondition(phone, 'visionFails', false);

    await press('Retry');

    expect(await screen.findByText('Gate B')).toBeOnTheScreen();
  });
});

describe('Crop', () => {
  async function chooseSquareCrop() {
    const phone = await startBlankCard();
    await press('Crop');
    await press('1:1', 'radio');
    return phone;
  }

  test('Apply stores the crop as one undo step', async () => {
    const phone = await chooseSquareCrop();

    await press('Apply');
    await waitForEditor();
    expect((await readLayer(phone)).crop).toEqual({ x: 0.125, y: 0, w: 0.75, h: 1 });

    await press('Undo');
    expect((await readLayer(phone)).crop).toEqual({ x: 0, y: 0, w: 1, h: 1 });
  });

  test('Cancel changes nothing', async () => {
    const phone = await chooseSquareCrop();

    await press('Cancel');

    expect((await readLayer(phone)).crop.w).toBe(1);
  });

  test('applying an unchanged crop is not an edit', async () => {
    await relaunchApp(await startBlankCard());
    await press(/^Untitled card/);
    await press('Crop');
    await press('Reset');

    await press('Apply');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('Reset returns to the whole photo', async () => {
    const phone = await chooseSquareCrop();

    await press('Reset');
    await press('Apply');

    expect((await readLayer(phone)).crop.w).toBe(1);
  });
});

describe('Date/time', () => {
  test('Tomorrow sets the date and turns date and time on', async () => {
    const phone = await startBlankCard();
    await press('Date/time');

    await press('Tomorrow', 'radio');

    const { dateMode, dateTime } = await readStoredCard(phone);
    expect(dateMode).toBe('both');
    expect(getDatePart(dateTime)).toBe(getDatePart(addDays(toLocalDateTime(new Date()), 1)));
  });

  test('the picker changes the time', async () => {
    const phone = await startBlankCard();
    await press('Date/time');
    await press('Time', 'radio');
    await press(/^Time,/);

    await press('+15 min', 'radio');

    expect((await readStoredCard(phone)).dateTime).toMatch(/T\d\d:15$/);
  });

  test('None removes the date', async () => {
    const phone = await startBlankCard();
    await press('Date/time');
    await press('Today', 'radio');

    await press('None', 'radio');

    expect(await readStoredCard(phone)).toMatchObject({ dateMode: 'none', dateTime: null });
  });
});

describe('Layout', () => {
  test('Photo only is stored', async () => {
    const phone = await startBlankCard();
    await press('Layout');

    await press('Photo only', 'radio');

    expect((await readStoredCard(phone)).layout).toBe('photoOnly');
  });

  test('the card language leaves the interface language alone', async () => {
    const phone = await startBlankCard();
    await press('Layout');
    await press(/^Card language/);

    await press('Deutsch', 'radio');

    expect((await readStoredCard(phone)).languageCode).toBe('de');
    expect(screen.getByRole('button', { name: 'Preview' })).toBeOnTheScreen();
  });
});

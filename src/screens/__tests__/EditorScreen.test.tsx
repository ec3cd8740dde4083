import { screen } from '@testing-library/react-native';

import {
  changeAppState,
  press,
  pressElement,
  readStoredCard,
  relaunchApp,
  setCondition,
  setTitle,
  startBlankCard,
  startMeetingCard,
  typeText,
  waitForEditor,
} from '../../../test/support/appDriver';
import { dragOnCanvas } from '../../../test/support/canvasGestures';
import { paintImage } from '../../../test/support/testImages';

const readAnnotations = async (phone) => (await readStoredCard(phone)).layers[0].annotations;

describe('annotations', () => {
  test.each([
    ['Arrow', 'arrow'],
    ['Circle', 'circle'],
    ['Text', 'text'],
    ['Mosaic', 'mosaic'],
  ])('%s adds a selected annotation', async (toolName, type) => {
    const phone = await startBlankCard();

    await press(toolName);

    expect(await readAnnotations(phone)).toMatchObject([{ type, source: 'manual' }]);
    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  });

  test('a double tap on a tool adds one annotation', async () => {
    const phone = await startBlankCard();
    const arrowTool = screen.getByRole('button', { name: 'Arrow' });

    await pressElement(arrowTool);
    await pressElement(arrowTool, { delayMs: 150 });

    expect(await readAnnotations(phone)).toHaveLength(1);
  });

  test('quick taps on Undo each take a step', async () => {
    const phone = await startBlankCard();
    await press('Arrow');
    await press('Circle');
    const undoButton = screen.getByRole('button', { name: 'Undo' });

    await pressElement(undoButton);
    await pressElement(undoButton, { delayMs: 150 });

    expect(await readAnnotations(phone)).toEqual([]);
  });

  test('a colour chosen for one annotation is used for the next', async () => {
    const phone = await startBlankCard();
    await press('Arrow');
    await press('Blue', 'radio');

    await press('Circle');

    expect(await readAnnotations(phone)).toMatchObject([
      { color: '#1E6FE8' },
      { color: '#1E6FE8' },
    ]);
  });

  test('Thick widens the stroke', async () => {
    const phone = await startBlankCard();
    await press('Circle');
    const [{ strokeWidth }] = await readAnnotations(phone);

    await press('Thickness');
    await press('Thick', 'radio');

    expect((await readAnnotations(phone))[0].strokeWidth).toBeGreaterThan(strokeWidth);
  });

  test('a mosaic offers no colours', async () => {
    await startBlankCard();

    await press('Mosaic');

    expect(screen.queryByRole('radio', { name: 'Red' })).toBeNull();
  });

  test('a moved mosaic takes the colour of its new surroundings', async () => {
    const whiteLeftEdge = paintImage({ width: 400, height: 300 }, (x) =>
      x < 140 ? [255, 255, 255] : [0, 0, 0],
    );
    const phone = await startMeetingCard(await whiteLeftEdge.jpeg().toBuffer());
    await press('Mosaic');

    await dragOnCanvas({ x: 200, y: 150 }, { x: 60, y: 150 });

    expect((await readAnnotations(phone))[0].color.toUpperCase()).toBe('#FFFFFF');
  });

  test('Redo restores what Undo removed', async () => {
    const phone = await startBlankCard();
    await press('Arrow');
    await press('Undo');
    expect(await readAnnotations(phone)).toEqual([]);

    await press('Redo');

    expect(await readAnnotations(phone)).toMatchObject([{ type: 'arrow' }]);
  });
});

describe('labels', () => {
  async function typeLabel(text: string) {
    const phone = await startBlankCard();
    await press('Text');
    await press('Edit text');
    await typeText('Text on the photo', text);
    return phone;
  }

  test('text is kept when the sheet is dismissed without Done', async () => {
    const phone = await typeLabel('Exit 3');

    await press('Close');

    expect(await readAnnotations(phone)).toMatchObject([{ text: 'Exit 3' }]);
  });

  test('text is saved when the app goes to the background', async () => {
    const phone = await typeLabel('Exit 3');

    await changeAppState('background');

    expect(await readAnnotations(phone)).toMatchObject([{ text: 'Exit 3' }]);
  });

  test('a label without text is deleted', async () => {
    const phone = await typeLabel('  ');

    await press('Done');

    expect(await readAnnotations(phone)).toEqual([]);
  });
});

describe('details', () => {
  test.each([
    ['Title', 'title', 60],
    ['Landmark', 'landmark', 60],
    ['Note', 'note', 500],
  ])('%s stops at its limit, counted in code points', async (label, field, limit) => {
    const phone = await startBlankCard();
    await press(/^Edit card details/);

    await typeText(label, '📍'.repeat(limit + 1));

    expect(screen.getByText(`${limit}/${limit}`)).toBeOnTheScreen();
    expect((await readStoredCard(phone))[field]).toBe('📍'.repeat(limit));
  });

  test('keystrokes in one field are one undo step', async () => {
    const phone = await startBlankCard();
    await press(/^Edit card details/);
    await typeText('Title', 'We');
    await typeText('Title', 'West');
    await press('Done');

    await press('Undo');

    expect((await readStoredCard(phone)).title).toBe('');
  });
});

describe('full storage', () => {
  async function failToSaveTitle() {
    const phone = await startBlankCard();
    await setCondition(phone, 'storageFull', true);
    await setTitle('West Exit');
    return phone;
  }

  test('the error is shown and the draft stays on screen', async () => {
    await failToSaveTitle();

    expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
    expect(screen.getByText('West Exit')).toBeOnTheScreen();
  });
});

test('the gesture hint is shown on first use only', async () => {
  const phone = await startBlankCard();
  expect(screen.getByText(/Pinch to resize/)).toBeOnTheScreen();

  await relaunchApp(phone);
  await press(/^Untitled card/);
  await waitForEditor();

  expect(screen.queryByText(/Pinch to resize/)).toBeNull();
});

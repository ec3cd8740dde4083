import { screen } from '@testing-library/react-native';

import {
  performAccessibilityAction,
  pickFromLibrary,
  press,
  readStoredCard,
  startRouteCard,
  typeText,
  waitForEditor,
} from '../../../test/support/appDriver';
import { createSolidJpeg } from '../../../test/support/testImages';

/** A step is identified by its photo's width. */
const createPhotos = (...widths: number[]) =>
  Promise.all(widths.map((width) => createSolidJpeg({ width, height: 100 })));
const startRoute = async (...widths: number[]) => startRouteCard(await createPhotos(...widths));
const readLayers = async (phone) => (await readStoredCard(phone)).layers;
const readWidths = async (phone) => (await readLayers(phone)).map(({ width }) => width);

test('several photos are added in the order picked, as one undo step', async () => {
  const phone = await startRoute(101);
  await press(/Add step/);

  await pickFromLibrary(phone, await createPhotos(102, 103));
  expect(await readWidths(phone)).toEqual([101, 102, 103]);

  await press('Undo');
  expect(await readWidths(phone)).toEqual([101]);
});

test('a new route of several photos ends with Arrive', async () => {
  const phone = await startRoute(101, 102);

  expect(await readLayers(phone)).toMatchObject([
    { direction: 'straight' },
    { direction: 'arrive' },
  ]);
});

test('the picker is limited to the remaining steps', async () => {
  const phone = await startRoute(101, 102, 103);
  await press(/Add step/);

  await press(/^Library/);

  expect(phone.device.store.getState().picker.limit).toBe(1);
});

test('one unreadable photo among several does not lose the others', async () => {
  const phone = await startRouteCard([
    ...(await createPhotos(101)),
    new Uint8Array(),
    ...(await createPhotos(103)),
  ]);

  expect(await readWidths(phone)).toEqual([101, 103]);
  expect(screen.getByText("Couldn't open this image")).toBeOnTheScreen();
});

test('a screen reader can reorder steps', async () => {
  const phone = await startRoute(101, 102, 103);

  await performAccessibilityAction('Reorder step 3', 'moveUp');

  expect(await readWidths(phone)).toEqual([101, 103, 102]);
});

test('a step can be removed', async () => {
  const phone = await startRoute(101, 102);
  await press('More actions for step 1');

  await press('Remove step');

  expect(await readWidths(phone)).toEqual([102]);
});

test('the last step cannot be removed', async () => {
  await startRoute(101);

  await press('More actions for step 1');

  expect(screen.queryByRole('button', { name: 'Remove step' })).toBeNull();
});

test('a replaced photo keeps the direction', async () => {
  const phone = await startRoute(101);
  await press('Straight');
  await press('Left', 'radio');
  await press('More actions for step 1');
  await press('Replace photo');

  await pickFromLibrary(phone, await createPhotos(102));

  expect(await readLayers(phone)).toMatchObject([{ width: 102, direction: 'left' }]);
});

test('an instruction stops at 120 characters', async () => {
  const phone = await startRoute(101);
  await press('Add an instruction');

  await typeText('Instruction', 'x'.repeat(121));

  expect(screen.getByText('120/120')).toBeOnTheScreen();
  expect((await readLayers(phone))[0].instruction).toHaveLength(120);
});

describe("a step's Editor", () => {
  async function openSecondStep() {
    const phone = await startRoute(101);
    await press(/Add step/);
    await pickFromLibrary(phone, await createPhotos(102));
    await press('Mark up the photo of step 2');
    await waitForEditor();
    return phone;
  }

  test('it annotates that step only', async () => {
    const phone = await openSecondStep();

    await press('Arrow');

    expect((await readLayers(phone)).map(({ annotations }) => annotations.length)).toEqual([0, 1]);
  });

  test('it has no tools that belong to the card', async () => {
    await openSecondStep();

    expect(
      screen.queryByRole('button', { name: /^(Map|Date\/time|Layout|Edit card details)/ }),
    ).toBeNull();
  });

  test('it cannot undo the change that added the step', async () => {
    await openSecondStep();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

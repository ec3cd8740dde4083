import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  changeAppState,
  chooseCentralStation,
  createBlankPhoto,
  launchApp,
  performAccessibilityAction,
  pickFromLibrary,
  press,
  pressElement,
  readStoredCard,
  setTitle,
  startBlankCard,
  typeText,
  waitForEditor,
} from '../../../test/support/appDriver';
import { buildCard } from '../../../test/support/cardFactory';
import { createTestPhone } from '../../../test/support/testPhone';
import { createRuntime } from '../../contexts/createRuntime';

/** Launches with one card per title, each edited a day after the one before. */
async function launchWithCards(titles: string[]) {
  const phone = createTestPhone();
  const { cards } = await createRuntime(phone.services);
  for (const [index, title] of titles.entries()) {
    await cards.saveCard(buildCard({ title, updatedAt: `2024-03-1${index}T12:00:00.000Z` }));
  }
  await launchApp(phone);
  await screen.findByText(titles[0]);
}

async function showSavedCard(title: string) {
  const phone = await startBlankCard();
  await setTitle(title);
  await press('Back');
  return phone;
}

async function longPress(name: RegExp) {
  const row = await screen.findByRole('button', { name });
  await act(async () => fireEvent(row, 'longPress'));
}

const listTitles = () => screen.getAllByText(/^Card /).map(({ props }) => props.children);

test('the newest card is first', async () => {
  await launchWithCards(['Card A', 'Card B', 'Card C']);

  expect(listTitles()).toEqual(['Card C', 'Card B', 'Card A']);
});

test('search is not offered for a short History', async () => {
  await launchWithCards(['Card A']);

  expect(screen.queryByRole('button', { name: 'Search your cards' })).toBeNull();
});

test('a long History can be searched', async () => {
  await launchWithCards(['Card Café', 'Card B', 'Card C', 'Card D', 'Card E', 'Card F']);
  await press('Search your cards');

  await typeText('Search your cards', 'cafe');

  await waitFor(() => expect(listTitles()).toEqual(['Card Café']));
});

test('a title with template syntax is shown as typed', async () => {
  const title = "{{count}} $t(common.delete) '; --";
  await showSavedCard(title);

  await performAccessibilityAction(/^{{count}}/, 'delete');

  expect(screen.getByText(`“${title}”`, { exact: false })).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the card', async () => {
  const phone = await showSavedCard('West Exit');
  await performAccessibilityAction(/^West Exit/, 'delete');

  await press('Cancel');

  expect(await phone.readStoredCards()).toHaveLength(1);
});

test('a double tap on Delete does not also confirm', async () => {
  const phone = await showSavedCard('West Exit');
  await longPress(/^West Exit/);
  await press('Delete');

  await pressElement(screen.getByRole('button', { name: 'Delete' }), { delayMs: 150 });

  expect(await phone.readStoredCards()).toHaveLength(1);
});

test("deleting removes the card's files", async () => {
  const phone = await showSavedCard('West Exit');
  await longPress(/^West Exit/);
  await press('Delete');

  await press('Delete');

  expect(phone.fileContents.size).toBe(0);
});

test('Share in the long-press menu opens the share sheet', async () => {
  const phone = await showSavedCard('West Exit');
  await longPress(/^West Exit/);

  await press(/^Share/);

  await waitFor(() => expect(phone.device.store.getState().sharedPaths).toHaveLength(1));
});

test('Duplicate opens a copy, whose edits leave the original alone', async () => {
  const phone = await showSavedCard('West Exit');
  await longPress(/^West Exit/);
  await press(/^Duplicate/);
  await waitForEditor();

  await setTitle('East Exit');

  expect(await phone.readStoredCards()).toMatchObject([
    { title: 'West Exit' },
    { title: 'East Exit' },
  ]);
});

describe('templates', () => {
  async function startAirportPickup() {
    const phone = await launchApp();
    await press('Pickup', 'radio');
    await press('Airport');
    await pickFromLibrary(phone, [await createBlankPhoto()]);
    await waitForEditor();
    return phone;
  }

  test('a template prefills the title, date mode and arrow colour', async () => {
    const phone = await startAirportPickup();

    await press('Arrow');

    expect(await readStoredCard(phone)).toMatchObject({
      title: 'Airport pickup',
      dateMode: 'both',
      layers: [{ annotations: [{ color: '#1E6FE8' }] }],
    });
  });

  test('the landmark field shows the hint of the template', async () => {
    await startAirportPickup();

    await press(/^Edit card details/);

    expect(screen.getByPlaceholderText(/^Terminal and door/)).toBeOnTheScreen();
  });

  test('the title takes the place name', async () => {
    const phone = await startAirportPickup();
    await chooseCentralStation();

    await press('Use this spot');

    expect((await readStoredCard(phone)).title).toBe('Pickup at Central Station');
  });

  test('an edited title ignores the place name', async () => {
    const phone = await startAirportPickup();
    await setTitle('Welcome home');
    await chooseCentralStation();

    await press('Use this spot');

    expect((await readStoredCard(phone)).title).toBe('Welcome home');
  });

  test('an unrelated edit keeps the title after a change of language', async () => {
    const phone = await startAirportPickup();
    phone.device.store.setState({ localeTag: 'de-DE' });
    await changeAppState('active');

    await press('Pfeil');

    expect((await readStoredCard(phone)).title).toBe('Airport pickup');
  });

  test('the picker starts a card with the layout of the template', async () => {
    const phone = await launchApp();
    await press('See all');
    await press('Guest space');

    await pickFromLibrary(phone, [await createBlankPhoto()]);

    expect((await readStoredCard(phone)).layout).toBe('photoOnly');
  });
});

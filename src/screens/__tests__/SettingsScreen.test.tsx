import { screen } from '@testing-library/react-native';

import {
  addMeetingCard,
  changeAppState,
  createBlankPhoto,
  launchApp,
  press,
  readStoredCard,
  relaunchApp,
} from '../../../test/support/appDriver';

async function chooseGerman() {
  const phone = await launchApp();
  await press('Settings');
  await press(/^Language/);
  await press('Deutsch', 'radio');
  return phone;
}

test('a language override takes effect at once', async () => {
  await chooseGerman();

  expect(screen.getByRole('button', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a language override survives a restart', async () => {
  const phone = await chooseGerman();

  await relaunchApp(phone);

  expect(screen.getByRole('button', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a changed system language is followed on return to the app', async () => {
  const phone = await launchApp();
  phone.device.store.setState({ localeTag: 'de-DE' });

  await changeAppState('active');

  expect(screen.getByRole('button', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('the default colour applies to the next arrow', async () => {
  const phone = await launchApp();
  await press('Settings');
  await press('Green', 'radio');
  await press('History');
  await addMeetingCard(phone, await createBlankPhoto());

  await press('Arrow');

  expect((await readStoredCard(phone)).layers[0].annotations[0].color).toBe('#1FA35C');
});

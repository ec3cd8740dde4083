import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  chooseCentralStation,
  launchApp,
  openPreview,
  press,
  startMeetingCard,
  startRouteCard,
} from '../../../test/support/appDriver';
import { readSample } from '../../../test/support/testPhone';

const CONTROL_ROLES = /^(button|radio|switch|searchbox)$/;

const SCREENS = {
  Home: () => startMeetingCard().then(() => press('Back')),
  Settings: () => launchApp().then(() => press('Settings')),
  Editor: () => startMeetingCard().then(() => press('Arrow')),
  Crop: () => startMeetingCard().then(() => press('Crop')),
  'Pin adjust': () => startMeetingCard().then(chooseCentralStation),
  Preview: () => startMeetingCard().then(openPreview),
  'Route editor': () => startRouteCard([readSample('entrance')]),
};

test.each(Object.entries(SCREENS))('every control of %s has a name', async (_name, openScreen) => {
  await openScreen();

  const controls = screen.getAllByRole(CONTROL_ROLES);

  expect(screen.getAllByRole(CONTROL_ROLES, { name: /[\p{L}\d]/u })).toHaveLength(controls.length);
});

test('a toast is announced', async () => {
  await startMeetingCard();

  await press('Faces');
  await screen.findByText('2 faces hidden');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('2 faces hidden');
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await launchApp();

  await press('New meeting card');

  expect(screen.queryByRole('button', { name: 'History' })).toBeNull();
});

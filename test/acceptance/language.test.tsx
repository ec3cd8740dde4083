import { screen } from '@testing-library/react-native';

import { createRuntime } from '../../src/contexts/createRuntime';
import { launchApp } from '../support/appDriver';
import { buildCard } from '../support/cardFactory';
import { createTestPhone } from '../support/testPhone';

test('12: a Korean device gets a Korean interface and Korean dates', async () => {
  const phone = createTestPhone({ localeTag: 'ko-KR' });
  const { cards } = await createRuntime(phone.services);
  await cards.saveCard(buildCard({ updatedAt: '2024-03-04T12:00:00.000Z' }));

  await launchApp(phone);

  expect(screen.getByRole('button', { name: '즐겨찾기' })).toBeOnTheScreen();
  expect(await screen.findByText(/^2024년 3월 [45]일/)).toBeOnTheScreen();
});

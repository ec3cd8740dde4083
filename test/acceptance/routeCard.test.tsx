import { screen } from '@testing-library/react-native';

import { startRouteCard } from '../support/appDriver';
import { createSolidJpeg } from '../support/testImages';

test('8: Add step is disabled in a route with four steps', async () => {
  const photo = await createSolidJpeg({ width: 400, height: 300 });

  await startRouteCard([photo, photo, photo, photo]);

  expect(screen.getByRole('button', { name: 'Add step · 4 of 4' })).toBeDisabled();
});

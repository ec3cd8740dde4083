import { act, render, waitFor } from '@testing-library/react-native';

import { buildCard, buildLayer } from '../../../test/support/cardFactory';
import { createSolidJpeg } from '../../../test/support/testImages';
import { createTestPhone } from '../../../test/support/testPhone';
import { createRuntime } from '../createRuntime';
import { EditedPhotoProvider } from '../EditedPhotoContext';
import { RuntimeContext } from '../RuntimeContext';

const layer = buildLayer({ width: 160, height: 120 });
const croppedLayer = { ...layer, crop: { x: 0, y: 0, w: 0.5, h: 0.5 } };

test.each([
  ['crop', { layers: [croppedLayer] }, [croppedLayer, 'card']],
  ['layout', { layout: 'photoOnly' }, [layer, 'photoOnly']],
])('a new %s prepares the photo for export again', async (_, changes, expectedArguments) => {
  const fileContents = new Map([[layer.sourceUri, await createSolidJpeg(layer)]]);
  const runtime = await createRuntime(createTestPhone({ fileContents }).services);
  const preparePhoto = jest.spyOn(runtime.renderer, 'prepareMeetingPhoto');
  runtime.drafts.openCard(buildCard({ layers: [layer] }));
  render(
    <RuntimeContext value={runtime}>
      <EditedPhotoProvider />
    </RuntimeContext>,
  );
  await waitFor(() => expect(preparePhoto).toHaveBeenCalledWith(layer, 'card'));

  await act(async () => runtime.drafts.editCard((card) => ({ ...card, ...changes })));

  await waitFor(() => expect(preparePhoto).toHaveBeenLastCalledWith(...expectedArguments));
});

import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { recordCropPicture } from '../../../rendering/annotations/cropScene';
import { recordEditorFrame, recordScene } from '../../../rendering/annotations/editorScene';
import { CropCanvas } from '../../crop/CropCanvas';
import { loadSceneProps, renderEditorCanvas } from './canvasHarness';

// Jest runs worklets on the JS thread, where any function is callable. A phone copies each
// worklet's closure to the UI thread, so these tests inspect the closures that Babel generates.

/** Lists what `worklet` would fail to call or read on the UI thread, at any depth. */
function findUnsafeCaptures(worklet, path) {
  if (!worklet.__closure) return [`${path} is not a worklet`];
  const { code } = worklet.__initData;
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (value === undefined) return [`${path} captures ${name} before its definition`];
    if (typeof value !== 'function' || name === 'scheduleOnRN') return [];
    const isOnlyScheduled = code.includes(`scheduleOnRN(${name},`) && !code.includes(`${name}(`);
    return isOnlyScheduled ? [] : findUnsafeCaptures(value, `${path} > ${name}`);
  });
}

function findUnsafeHandlers(testId) {
  return Object.entries(getByGestureTestId(testId).handlers)
    .filter(([name]) => name.startsWith('on'))
    .flatMap(([name, handler]) => findUnsafeCaptures(handler, name));
}

test.each(Object.entries({ recordScene, recordEditorFrame, recordCropPicture }))(
  '%s can run on the UI thread',
  (name, worklet) => {
    expect(findUnsafeCaptures(worklet, name)).toEqual([]);
  },
);

test.each(['editor-drag', 'editor-pinch', 'editor-rotation', 'editor-tap', 'editor-double-tap'])(
  'the %s handlers can run on the UI thread',
  async (testId) => {
    await renderEditorCanvas([]);
    expect(findUnsafeHandlers(testId)).toEqual([]);
  },
);

test('the crop-drag handlers can run on the UI thread', async () => {
  const props = await loadSceneProps();
  render(<CropCanvas {...props} crop={props.layer.crop} ratio="free" onChange={jest.fn()} />, {
    wrapper: GestureHandlerRootView,
  });
  expect(findUnsafeHandlers('crop-drag')).toEqual([]);
});

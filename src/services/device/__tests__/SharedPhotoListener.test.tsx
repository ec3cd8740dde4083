import { act, render } from '@testing-library/react-native';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { SharedPhotoListener } from '../SharedPhotoListener';

// The library's hook and parser are real; only its native module is mocked.
jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => ({
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  clearShareIntent: jest.fn(),
  getShareIntent: jest.fn(),
}));
jest.mock('expo-linking', () => ({ useLinkingURL: () => null, createURL: () => 'meetmark://' }));

const CONTENT_URI = 'content://media/external/images/media/%E6%9D%B1%20%232';
const ANDROID_SHARE = { files: [{ contentUri: CONTENT_URI, mimeType: 'image/*' }], type: 'file' };
const createIosShare = (path) => JSON.stringify({ files: [{ path, mimeType: 'image/jpeg' }] });

function renderListener(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = { onPhoto: jest.fn(), onError: jest.fn() };
  render(<SharedPhotoListener {...props} />);
  return props;
}

function emitEvent(eventName, value) {
  const [, listener] = ShareIntentModule.addListener.mock.calls.findLast(
    ([name]) => name === eventName,
  );
  act(() => listener({ value }));
}

test('delivers a share and clears it natively', () => {
  const { onPhoto, onError } = renderListener('ios');
  ShareIntentModule.clearShareIntent.mockClear();
  emitEvent('onChange', createIosShare('file:///group/a.jpg'));
  expect(onPhoto.mock.calls).toEqual([['file:///group/a.jpg']]);
  expect(onError).not.toHaveBeenCalled();
  expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith('meetmarkShareKey');
});

test('ignores the repeated report of one iOS share, but not the next share', () => {
  const { onPhoto } = renderListener('ios');
  for (const name of ['a', 'a', 'b']) emitEvent('onChange', createIosShare(`file:///${name}`));
  expect(onPhoto.mock.calls).toEqual([['file:///a'], ['file:///b']]);
});

test('delivers the same Android photo each time it is shared', () => {
  const { onPhoto } = renderListener('android');
  emitEvent('onChange', ANDROID_SHARE);
  emitEvent('onChange', ANDROID_SHARE);
  expect(onPhoto.mock.calls).toEqual([[CONTENT_URI], [CONTENT_URI]]);
});

test.each([
  ['a native error', 'onError', 'empty uri for file sharing'],
  ['a share whose copy failed', 'onChange', '{ "files": [], "type": "media" }'],
  ['shared text', 'onChange', { text: 'Hello', type: 'text' }],
])('reports %s once per share', (_kind, eventName, value) => {
  const { onPhoto, onError } = renderListener('ios');
  emitEvent(eventName, value);
  emitEvent(eventName, value);
  expect(onError).toHaveBeenCalledTimes(2);
  expect(onPhoto).not.toHaveBeenCalled();
});

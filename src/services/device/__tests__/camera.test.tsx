import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { camera } from '../camera';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
    requestCameraPermissionsAsync: async () => ({ status: 'denied', granted: false }),
  },
  CameraView: function CameraView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = jest.requireActual('react');
    useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return createElement('View', props);
  },
}));

function renderViewfinder() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Viewfinder flashMode="auto" {...props} />);
  return props;
}

test('reports the permission status before and after the prompt', async () => {
  expect(await camera.permission.getStatus()).toBe('undetermined');
  expect(await camera.permission.request()).toBe('denied');
});

test("uses the flash mode and the phone's physical orientation", () => {
  renderViewfinder();
  expect(screen.root.props).toMatchObject({
    flash: 'auto',
    responsiveOrientationWhenOrientationLocked: true,
  });
});

test.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
])('forwards %s to %s', (eventName, handlerName) => {
  const props = renderViewfinder();
  fireEvent(screen.root, eventName);
  expect(props[handlerName]).toHaveBeenCalledTimes(1);
});

test("returns the picture's URI", async () => {
  mockTakePicture.mockResolvedValue({ uri: 'file:///cache/Camera/a.jpg', width: 4, height: 3 });
  expect(await renderViewfinder().ref.current.takePhoto()).toBe('file:///cache/Camera/a.jpg');
});

test('rejects when the native view is gone', async () => {
  mockTakePicture.mockResolvedValue(undefined);
  await expect(renderViewfinder().ref.current.takePhoto()).rejects.toThrow('no picture');
});

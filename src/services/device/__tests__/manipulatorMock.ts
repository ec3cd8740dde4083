import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };
export const ImageManipulator = { manipulate: jest.fn() };

export const SAVED_BYTES = new Uint8Array([7, 7, 7]);

/** Makes `ImageManipulator` decode any URI to an image of `size` and save it as `outputFile`. */
export function mockDecodedImage(size = { width: 400, height: 300 }) {
  const outputFile = new File(Paths.cache, 'manipulated');
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      outputFile.write(SAVED_BYTES);
      return { uri: outputFile.uri, ...size };
    }),
  };
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  ImageManipulator.manipulate.mockReset().mockReturnValue(context);
  return { context, image, outputFile };
}

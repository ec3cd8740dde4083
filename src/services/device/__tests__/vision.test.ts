import FaceDetection from '@react-native-ml-kit/face-detection';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

import { vision } from '../vision';
import { ImageManipulator, mockDecodedImage } from './manipulatorMock';

jest.mock('expo-image-manipulator', () => jest.requireActual('./manipulatorMock'));

const photoFile = new File(Paths.document, 'photo.jpg');
const WHOLE_PHOTO = { path: 'photo.jpg', rect: { x: 0, y: 0, width: 400, height: 300 } };
const CROPPED_REGION = { path: 'photo.jpg', rect: { x: 100, y: 50, width: 200, height: 150 } };
const FRAME = { left: 10, top: 20, width: 30, height: 40 };
const SOURCE_FRAME = { x: 110, y: 70, width: 30, height: 40 };

const detect = jest.spyOn(FaceDetection, 'detect');
const recognize = jest.spyOn(TextRecognition, 'recognize');
let manipulator;

/** The error that React Native builds from an Objective-C `reject`. */
function createIosError(domain: string) {
  return Object.assign(new Error('Text recognition failed'), { code: 'Text Recognition', domain });
}

beforeEach(async () => {
  const create = { width: 400, height: 300, channels: 3, background: 'grey' } as const;
  photoFile.write(new Uint8Array(await sharp({ create }).jpeg().toBuffer()));
  manipulator = mockDecodedImage();
  detect.mockReset().mockResolvedValue([{ frame: FRAME }]);
  recognize.mockReset().mockResolvedValue({ text: '', blocks: [] });
});

test('detects on the photo file itself, accurately and down to small faces', async () => {
  expect(await vision.detectFaces(WHOLE_PHOTO)).toEqual([{ x: 10, y: 20, width: 30, height: 40 }]);
  expect(detect).toHaveBeenCalledWith(photoFile.uri, {
    performanceMode: 'accurate',
    minFaceSize: 0.02,
  });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  expect(photoFile.exists).toBe(true);
});

test('detects on a cropped file and maps frames to source pixels', async () => {
  expect(await vision.detectFaces(CROPPED_REGION)).toEqual([SOURCE_FRAME]);
  expect(detect.mock.calls[0][0]).toBe(manipulator.outputFile.uri);
  expect(manipulator.outputFile.exists).toBe(false);
});

test('rounds the crop to whole pixels inside the photo', async () => {
  const rect = { x: 100.5, y: -0.2, width: 300.4, height: 0.3 };
  await vision.detectFaces({ path: 'photo.jpg', rect });
  expect(manipulator.context.crop).toHaveBeenCalledWith({
    originX: 101,
    originY: 0,
    width: 299,
    height: 1,
  });
});

test('deletes the cropped file when detection fails', async () => {
  detect.mockRejectedValue(new Error('Face detection failed'));
  await expect(vision.detectFaces(CROPPED_REGION)).rejects.toThrow('Face detection failed');
  expect(manipulator.outputFile.exists).toBe(false);
});

test.each([
  ['missing', () => photoFile.delete()],
  ['not an image', () => photoFile.write('text')],
])('never gives ML Kit a file that is %s', async (_condition, corruptPhoto) => {
  corruptPhoto();
  await expect(vision.detectFaces(WHOLE_PHOTO)).rejects.toThrow();
  expect(detect).not.toHaveBeenCalled();
});

test('runs the four scripts one at a time', async () => {
  const events = [];
  recognize.mockImplementation(async (_uri, script) => {
    events.push(script);
    await new Promise(setImmediate);
    events.push('done');
    return { text: '', blocks: [] };
  });
  await vision.recognizeText(WHOLE_PHOTO);
  expect(events.join(' ')).toBe('Latin done Japanese done Chinese done Korean done');
});

test('returns each line with its script and its frame in source pixels, if any', async () => {
  recognize
    .mockResolvedValueOnce({ blocks: [{ lines: [{ text: 'Gate B', frame: FRAME }] }] })
    .mockResolvedValueOnce({ blocks: [{ lines: [{ text: '東口' }] }] });
  expect(await vision.recognizeText(CROPPED_REGION)).toEqual([
    { text: 'Gate B', script: 'Latin', frame: SOURCE_FRAME },
    { text: '東口', script: 'Japanese', frame: null },
  ]);
});

test('treats the iOS rejection of a nil result as no text', async () => {
  recognize.mockRejectedValue(createIosError('RCTErrorDomain'));
  expect(await vision.recognizeText(WHOLE_PHOTO)).toEqual([]);
});

test('rejects when ML Kit reports an error', async () => {
  recognize.mockRejectedValue(createIosError('com.google.mlkit'));
  await expect(vision.recognizeText(WHOLE_PHOTO)).rejects.toThrow('Text recognition failed');
});

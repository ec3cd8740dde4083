import FaceDetection, { type Frame } from '@react-native-ml-kit/face-detection';
import TextRecognition, {
  TextRecognitionScript,
  type TextLine,
} from '@react-native-ml-kit/text-recognition';
import { imageDimensionsFromData } from 'image-dimensions';

import { clamp, type Point, type Rect, type Size } from '../../domain/geometry';
import type { RecognizedLine } from '../../domain/recognizedText';
import type { PhotoRegion, Vision } from '../vision';
import { getSandboxFile } from './fileStore';
import { withTemporaryImage } from './temporaryImage';

/** A fraction of the image width. ML Kit's default, 0.1, misses bystanders. */
const MIN_FACE_SIZE = 0.02;

const SCRIPTS = [
  TextRecognitionScript.LATIN,
  TextRecognitionScript.JAPANESE,
  TextRecognitionScript.CHINESE,
  TextRecognitionScript.KOREAN,
] as const;

/** Android's crop throws unless the rectangle is whole pixels inside the image. */
function roundToImage(rect: Rect, imageSize: Size): Rect {
  const x = clamp(Math.round(rect.x), 0, imageSize.width - 1);
  const y = clamp(Math.round(rect.y), 0, imageSize.height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(rect.x + rect.width) - x, 1, imageSize.width - x),
    height: clamp(Math.round(rect.y + rect.height) - y, 1, imageSize.height - y),
  };
}

/** Calls `analyze` with an image file of `region` and that image's origin in source pixels. */
async function analyzeRegion<Result>(
  region: PhotoRegion,
  analyze: (uri: string, origin: Point) => Promise<Result>,
): Promise<Result> {
  const photoFile = getSandboxFile(region.path);
  // Also a guard: the iOS modules pass a missing or invalid file to ML Kit unchecked.
  const photoSize = imageDimensionsFromData(await photoFile.bytes());
  if (!photoSize) throw new Error(`The file at path "${region.path}" is not an image.`);

  const { x, y, width, height } = roundToImage(region.rect, photoSize);
  if (width === photoSize.width && height === photoSize.height) {
    return analyze(photoFile.uri, { x, y });
  }
  return withTemporaryImage(
    photoFile.uri,
    {
      format: 'jpeg',
      transform: (context) => context.crop({ originX: x, originY: y, width, height }),
    },
    (croppedFile) => analyze(croppedFile.uri, { x, y }),
  );
}

function mapToSource({ left, top, width, height }: Frame, origin: Point): Rect {
  return { x: origin.x + left, y: origin.y + top, width, height };
}

/** iOS rejects a nil result too; without an `NSError`, React Native reports its own domain. */
function isEmptyResultError(error: unknown): boolean {
  return error instanceof Error && 'domain' in error && error.domain === 'RCTErrorDomain';
}

async function recognizeLines(uri: string, script: TextRecognitionScript): Promise<TextLine[]> {
  try {
    const { blocks } = await TextRecognition.recognize(uri, script);
    return blocks.flatMap((block) => block.lines);
  } catch (error) {
    if (isEmptyResultError(error)) return [];
    throw error;
  }
}

export const vision: Vision = {
  detectFaces: (region) =>
    analyzeRegion(region, async (uri, origin) => {
      const faces = await FaceDetection.detect(uri, {
        performanceMode: 'accurate',
        minFaceSize: MIN_FACE_SIZE,
      });
      return faces.map((face) => mapToSource(face.frame, origin));
    }),

  recognizeText: (region) =>
    analyzeRegion(region, async (uri, origin) => {
      const lines: RecognizedLine[] = [];
      // Sequential, because each call decodes the image and loads a model.
      for (const script of SCRIPTS) {
        for (const { text, frame } of await recognizeLines(uri, script)) {
          lines.push({ text, script, frame: frame ? mapToSource(frame, origin) : null });
        }
      }
      return lines;
    }),
};

import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { Size } from '../../domain/geometry';
import { StorageFullError } from '../fileStore';
import type { ConversionOptions } from '../photos';
import { isDiskFull } from './isDiskFull';

const SAVE_OPTIONS = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.92 },
  png: { format: SaveFormat.PNG },
};

interface TemporaryImageOptions {
  format: ConversionOptions['format'];
  /** Schedules operations on `context`. `size` is that of the decoded, upright image. */
  transform(context: ImageManipulatorContext, size: Size): void;
}

async function saveImage(uri: string, { format, transform }: TemporaryImageOptions): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  let decodedImage: ImageRef | undefined;
  let transformedImage: ImageRef | undefined;
  try {
    decodedImage = await context.renderAsync();
    transform(context, { width: decodedImage.width, height: decodedImage.height });
    transformedImage = await context.renderAsync();
    const saved = await transformedImage.saveAsync(SAVE_OPTIONS[format]).catch((error: unknown) => {
      if (!isDiskFull(error)) throw error;
      throw new StorageFullError('No space for the converted image.', { cause: error });
    });
    return new File(saved.uri);
  } finally {
    // A decoded 48 MP photo holds 190 MB, too much to leave to the garbage collector.
    transformedImage?.release();
    decodedImage?.release();
    context.release();
  }
}

/** Re-encodes the image at `uri` into a cache file that exists only while `consume` runs. */
export async function withTemporaryImage<Result>(
  uri: string,
  options: TemporaryImageOptions,
  consume: (file: File) => Promise<Result>,
): Promise<Result> {
  const file = await saveImage(uri, options);
  try {
    return await consume(file);
  } finally {
    if (file.exists) file.delete();
  }
}

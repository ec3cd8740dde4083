import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import type { Size } from '../domain/geometry';

const JPEG_QUALITY = 90;

const ONE_PIXEL = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
};

/** Creates a CPU surface, which has no texture size limit. The caller disposes it. */
export function createSurface({ width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width}×${height} pixels.`);
  return surface;
}

/** Throws when `bytes` is not a decodable image. The caller disposes the result. */
export function decodeImage(bytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  // Native Skia has only read the header so far, and would draw a corrupt image as nothing.
  if (image?.readPixels(0, 0, ONE_PIXEL)) return image;
  image?.dispose();
  throw new Error(`Cannot decode an image from ${bytes.length} bytes.`);
}

/**
 * Decodes `bytes` onto white. The result owns its pixels, whereas native Skia decodes the result
 * of `decodeImage` again whenever its cache has evicted them. The caller disposes the result.
 */
export function decodeOpaqueImage(bytes: Uint8Array): SkImage {
  const image = decodeImage(bytes);
  try {
    const surface = createSurface({ width: image.width(), height: image.height() });
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.drawImage(image, 0, 0);
    const opaqueImage = surface.makeImageSnapshot();
    surface.dispose();
    return opaqueImage;
  } finally {
    image.dispose();
  }
}

/** Encodes `image` without metadata, then disposes it. */
export function convertToJpeg(image: SkImage): Uint8Array {
  try {
    // Native Skia returns null on failure, contrary to the declared type.
    const bytes: Uint8Array | null = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    if (!bytes)
      throw new Error(`Cannot encode a JPEG of ${image.width()}×${image.height()} pixels.`);
    return bytes;
  } finally {
    image.dispose();
  }
}

import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Crop } from '../domain/card';
import { getCropRect } from '../domain/cropRect';
import type { Rect, Size } from '../domain/geometry';
import { createSurface } from './images';

const BYTES_PER_PIXEL = 4;

/** Draws the `crop` of `image` into `destination`, without aliasing at any reduction. */
export function drawImage(canvas: SkCanvas, image: SkImage, crop: Crop, destination: Rect): void {
  const hasSameSize = image.width() === destination.width && image.height() === destination.height;
  const isUncropped = crop.w === 1 && crop.h === 1;
  if (hasSameSize && isUncropped) return canvas.drawImage(image, destination.x, destination.y);

  const source = getCropRect({ crop, width: image.width(), height: image.height() });
  // A shader, because drawImageRectOptions ignores mipmaps. The nearest mipmap level is sharper
  // than a blend of two levels, and several times faster on the CPU.
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Nearest,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setAntiAlias(false);

  canvas.save();
  canvas.translate(destination.x, destination.y);
  canvas.scale(destination.width / source.width, destination.height / source.height);
  canvas.translate(-source.x, -source.y);
  canvas.drawRect(source, paint);
  canvas.restore();

  paint.dispose();
  shader.dispose();
}

/**
 * Returns the `crop` of an opaque `image` at `size`. Unlike a snapshot, the result is declared
 * opaque, so Skia draws it at that size by copying memory. The caller disposes it.
 */
export function resizeImage(image: SkImage, crop: Crop, size: Size): SkImage {
  const info = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const surface = createSurface(size);
  drawImage(surface.getCanvas(), image, crop, { x: 0, y: 0, ...size });
  const snapshot = surface.makeImageSnapshot();
  const pixels = snapshot.readPixels(0, 0, { ...info, alphaType: AlphaType.Unpremul });
  snapshot.dispose();
  surface.dispose();

  const data = pixels && Skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const resizedImage = data && Skia.Image.MakeImage(info, data, size.width * BYTES_PER_PIXEL);
  data?.dispose();
  if (!resizedImage) throw new Error(`Cannot resize an image to ${size.width}×${size.height}.`);
  return resizedImage;
}

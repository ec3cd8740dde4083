import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Crop } from '../domain/card';
import { getCropRect } from '../domain/cropRect';
import type { Rect } from '../domain/geometry';

/** Draws the `crop` of an opaque `image` into `destination`, without aliasing at any reduction. */
export function drawImage(canvas: SkCanvas, image: SkImage, crop: Crop, destination: Rect): void {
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
  paint.setBlendMode(BlendMode.Src);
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

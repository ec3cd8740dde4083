import {
  AlphaType,
  ColorType,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Point, Size } from '../../src/domain/geometry';

export function rasterizeDrawing(size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(size.width, size.height);
  surface.getCanvas().clear(Skia.Color('transparent'));
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** Returns `#RRGGBB`. */
export function getColorAt(image: SkImage, { x, y }: Point): string {
  const pixel = image.readPixels(x, y, {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return `#${Buffer.from(pixel.slice(0, 3)).toString('hex').toUpperCase()}`;
}

import sharp from 'sharp';

import type { Size } from '../../src/domain/geometry';

type Rgb = [red: number, green: number, blue: number];

/** Returns a sharp pipeline, for the caller to encode, whose pixels come from `getColor`. */
export function paintImage({ width, height }: Size, getColor: (x: number, y: number) => Rgb) {
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) pixels.set(getColor(x, y), (y * width + x) * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export function createSolidJpeg(size: Size, color = '#6080A0'): Promise<Uint8Array> {
  return sharp({ create: { ...size, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** Decodes an image without Skia. */
export async function decodePixels(imageBytes: Uint8Array) {
  const { data, info } = await sharp(imageBytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    getColor(x: number, y: number): Rgb {
      const index = (Math.floor(y) * info.width + Math.floor(x)) * 3;
      return [data[index], data[index + 1], data[index + 2]];
    },
  };
}

/** Returns the largest difference between the channels of two colours. */
export function getColorDistance(first: Rgb, second: Rgb): number {
  return Math.max(...first.map((channel, index) => Math.abs(channel - second[index])));
}

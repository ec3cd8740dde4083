import { containsPoint } from './annotations/annotationBox';
import type { PhotoLayer } from './card';
import { getCropRect } from './cropRect';
import { clamp, type Rect } from './geometry';

/** Fractions of a face box. A detector's tight box leaves hair, ears and chin recognisable. */
const FACE_PADDING = { side: 0.3, top: 0.5, bottom: 0.3 };

/** The fractions of a face box, along each axis, at which coverage is tested. */
const SAMPLE_FRACTIONS = [0.05, 0.35, 0.65, 0.95];

export function padFace({ x, y, width, height }: Rect): Rect {
  return {
    x: x - width * FACE_PADDING.side,
    y: y - height * FACE_PADDING.top,
    width: width * (1 + 2 * FACE_PADDING.side),
    height: height * (1 + FACE_PADDING.top + FACE_PADDING.bottom),
  };
}

function isFaceVisible(face: Rect, layer: PhotoLayer): boolean {
  const crop = getCropRect(layer);
  const mosaics = layer.annotations.filter(({ type }) => type === 'mosaic');
  return SAMPLE_FRACTIONS.flatMap((xFraction) =>
    SAMPLE_FRACTIONS.map((yFraction) => ({
      x: face.x + face.width * xFraction,
      y: face.y + face.height * yFraction,
    })),
  )
    .filter(({ x }) => x === clamp(x, crop.x, crop.x + crop.width))
    .filter(({ y }) => y === clamp(y, crop.y, crop.y + crop.height))
    .some((point) => !mosaics.some((mosaic) => containsPoint(mosaic, layer, point)));
}

/** Returns the `faces`, in source pixels, that are inside the crop and not covered by mosaics. */
export function findVisibleFaces(faces: Rect[], layer: PhotoLayer): Rect[] {
  return faces.filter((face) => isFaceVisible(face, layer));
}

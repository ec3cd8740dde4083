import { containsPoint, getAnnotationFields } from './annotations/annotationBox';
import type { Annotation, PhotoLayer } from './card';
import { addAnnotations } from './cardEdits';
import { getCropRect } from './cropRect';
import { getRectCenter, type Rect } from './geometry';

/** Fractions of a face box. A detector's tight box leaves hair, ears and chin recognisable. */
const FACE_PADDING = { side: 0.3, top: 0.5, bottom: 0.3 };

/** The fractions of a face box, along each axis, at which coverage is tested. */
const SAMPLE_FRACTIONS = [0.05, 0.35, 0.65, 0.95];

function padFace({ x, y, width, height }: Rect): Rect {
  return {
    x: x - width * FACE_PADDING.side,
    y: y - height * FACE_PADDING.top,
    width: width * (1 + 2 * FACE_PADDING.side),
    height: height * (1 + FACE_PADDING.top + FACE_PADDING.bottom),
  };
}

/** True when part of `face`, in source pixels, is inside the crop and under no mosaic. */
export function isFaceVisible(face: Rect, layer: PhotoLayer): boolean {
  const crop = getCropRect(layer);
  const mosaics = layer.annotations.filter(({ type }) => type === 'mosaic');
  return SAMPLE_FRACTIONS.flatMap((xFraction) =>
    SAMPLE_FRACTIONS.map((yFraction) => ({
      x: face.x + face.width * xFraction,
      y: face.y + face.height * yFraction,
    })),
  )
    .filter(({ x }) => x >= crop.x && x <= crop.x + crop.width)
    .filter(({ y }) => y >= crop.y && y <= crop.y + crop.height)
    .some((point) => !mosaics.some((mosaic) => containsPoint(mosaic, layer, point)));
}

/** A detected face, in source pixels, with the id and colour of the mosaic for it. */
export interface FaceCover {
  id: string;
  face: Rect;
  color: string;
}

export function createFaceMosaic({ id, face, color }: FaceCover, layer: PhotoLayer): Annotation {
  const rect = padFace(face);
  const box = { width: rect.width, height: rect.height, center: getRectCenter(rect), rotation: 0 };
  const fields = getAnnotationFields(box, layer);
  return { id, type: 'mosaic', ...fields, color, text: null, strokeWidth: 0, source: 'faceDetect' };
}

/** Adds a mosaic for each face that is still visible. */
export function coverFaces(layer: PhotoLayer, covers: FaceCover[]): PhotoLayer {
  const mosaics = covers
    .filter(({ face }) => isFaceVisible(face, layer))
    .map((cover) => createFaceMosaic(cover, layer));
  return addAnnotations(layer, mosaics);
}

import type { Annotation, AnnotationType, PhotoLayer } from '../card';
import { getCropRect } from '../cropRect';
import { clamp, getFitScale, getRectCenter, type Point, type Rect, type Size } from '../geometry';
import {
  ARROW_WIDTH_PER_STROKE,
  convertFromLocalPoint,
  getAnnotationBox,
  getAnnotationFields,
} from './annotationBox';
import { estimateLabelSize } from './labelSize';
import { getBaseLength, getStrokeWidth } from './thickness';

export interface AnnotationOptions {
  id: string;
  type: AnnotationType;
  color: string;
  text?: string;
  source?: Annotation['source'];
  layer: PhotoLayer;
  /** The part of the photo that is on screen, in source pixels. */
  visibleRect: Rect;
}

// Fractions of the base length of the reference size.
const ARROW_LENGTH = 0.26;
const CIRCLE_DIAMETER = 0.24;
const MOSAIC_SIDE = 0.16;
const FONT_SIZE = 0.042;

/** The largest factor at which an arrow still fits in the view. */
const MAX_ZOOM_COMPENSATION = 1.9;
const MAX_VISIBLE_FRACTION = 0.9;
/** The distance between candidate centres, as a fraction of the short edge of `visibleRect`. */
const OFFSET_STEP = 0.09;
const OFFSET_MULTIPLES = [0, 1, -1, 2, -2, 3, -3];

/** A mosaic is sized to the view. The others must be seen on the card, so a zoom shrinks them less. */
function getReferenceSize({ type, layer, visibleRect }: AnnotationOptions): Size {
  if (type === 'mosaic') return visibleRect;
  const zoom = getBaseLength(getCropRect(layer)) / getBaseLength(visibleRect);
  const scale = clamp(zoom, 1, MAX_ZOOM_COMPENSATION);
  return { width: visibleRect.width * scale, height: visibleRect.height * scale };
}

function getDefaultSize(options: AnnotationOptions, strokeWidth: number): Size {
  const baseLength = getBaseLength(getReferenceSize(options));
  switch (options.type) {
    case 'arrow':
      return { width: strokeWidth * ARROW_WIDTH_PER_STROKE, height: ARROW_LENGTH * baseLength };
    case 'circle':
      return { width: CIRCLE_DIAMETER * baseLength, height: CIRCLE_DIAMETER * baseLength };
    case 'mosaic':
      return { width: MOSAIC_SIDE * baseLength, height: MOSAIC_SIDE * baseLength };
    case 'text': {
      const size = estimateLabelSize(options.text ?? '');
      const fontSize = Math.min(
        FONT_SIZE * baseLength,
        getFitScale(size, options.visibleRect) * MAX_VISIBLE_FRACTION,
      );
      return { width: size.width * fontSize, height: size.height * fontSize };
    }
  }
}

/** Returns the first unoccupied point on a diagonal through the centre of `visibleRect`. */
function findFreeCenter({ layer, visibleRect }: AnnotationOptions, size: Size): Point {
  const center = getRectCenter(visibleRect);
  const step = OFFSET_STEP * Math.min(visibleRect.width, visibleRect.height);
  const maxOffsetX = (visibleRect.width - size.width) / 2;
  const occupiedCenters = layer.annotations.map((other) => getAnnotationBox(other, layer).center);
  const candidates = OFFSET_MULTIPLES.map((multiple) => ({
    x: center.x + Math.sign(multiple) * Math.min(Math.abs(multiple) * step, maxOffsetX),
    y: center.y + multiple * step,
  }));
  const countOverlaps = ({ x, y }: Point) =>
    occupiedCenters.filter((other) => Math.hypot(other.x - x, other.y - y) < step / 2).length;
  return candidates.reduce((best, candidate) =>
    countOverlaps(candidate) < countOverlaps(best) ? candidate : best,
  );
}

/** Returns the tail of the latest annotation, if that is an arrow and a label fits there in view. */
function findArrowTail({ layer, visibleRect }: AnnotationOptions, size: Size): Point | null {
  const latest = layer.annotations.at(-1);
  if (latest?.type !== 'arrow') return null;
  const arrow = getAnnotationBox(latest, layer);
  const tail = convertFromLocalPoint(arrow, { x: 0, y: -(arrow.height + size.height / 2) / 2 });
  const center = getRectCenter(visibleRect);
  const isInView =
    Math.abs(tail.x - center.x) <= (visibleRect.width - size.width) / 2 &&
    Math.abs(tail.y - center.y) <= (visibleRect.height - size.height) / 2;
  return isInView ? tail : null;
}

/** A label's box is an estimate until `changeLabelText` has measured its text. */
export function createAnnotation(options: AnnotationOptions): Annotation {
  const { id, type, color, text = '', source = 'manual', layer } = options;
  const hasStroke = type === 'arrow' || type === 'circle';
  const strokeWidth = hasStroke ? getStrokeWidth('medium', getReferenceSize(options)) : 0;
  const size = getDefaultSize(options, strokeWidth);
  const arrowTail = type === 'text' ? findArrowTail(options, size) : null;
  const box = { ...size, center: arrowTail ?? findFreeCenter(options, size), rotation: 0 };
  return {
    id,
    type,
    ...getAnnotationFields(box, layer),
    color,
    text: type === 'text' ? text : null,
    strokeWidth,
    source,
  };
}

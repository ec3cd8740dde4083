export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle; `x` and `y` are its top-left corner. */
export interface Rect extends Point, Size {}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getRectCenter(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** Rotates `vector` clockwise on screen, where the y axis points down. */
export function rotateVector(vector: Point, degrees: number): Point {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: vector.x * cosine - vector.y * sine, y: vector.x * sine + vector.y * cosine };
}

export function addVector(point: Point, vector: Point): Point {
  'worklet';
  return { x: point.x + vector.x, y: point.y + vector.y };
}

/** Returns the largest scale at which `content` fits inside `container`. */
export function getFitScale(content: Size, container: Size): number {
  'worklet';
  return Math.min(container.width / content.width, container.height / content.height);
}

/** Reduces `size` to whole pixels with a long edge of at most `maxEdge`. Never enlarges. */
export function limitLongEdge(size: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

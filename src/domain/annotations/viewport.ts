import { clamp, getFitScale, getRectCenter, type Point, type Rect, type Size } from '../geometry';

const MAX_ZOOM = 8;

/** What a canvas can show: `photoRect` in source pixels, on `canvasSize` in points. */
export interface CanvasLayout {
  photoRect: Rect;
  canvasSize: Size;
}

export interface Viewport {
  /** 1 fits the whole photo. */
  zoom: number;
  /** The source point at the centre of the canvas. */
  center: Point;
}

/** Maps source pixels to canvas points: multiply by `scale`, then add `x` and `y`. */
export interface ViewTransform extends Point {
  scale: number;
}

export function getFitViewport(photoRect: Rect): Viewport {
  'worklet';
  return { zoom: 1, center: getRectCenter(photoRect) };
}

/** Returns the part of the photo that is on screen, in source pixels. */
export function getVisibleRect(viewport: Viewport, { photoRect, canvasSize }: CanvasLayout): Rect {
  'worklet';
  const scale = getFitScale(photoRect, canvasSize) * viewport.zoom;
  const width = Math.min(canvasSize.width / scale, photoRect.width);
  const height = Math.min(canvasSize.height / scale, photoRect.height);
  return {
    x: clamp(viewport.center.x - width / 2, photoRect.x, photoRect.x + photoRect.width - width),
    y: clamp(viewport.center.y - height / 2, photoRect.y, photoRect.y + photoRect.height - height),
    width,
    height,
  };
}

export function getViewTransform(viewport: Viewport, layout: CanvasLayout): ViewTransform {
  'worklet';
  const scale = getFitScale(layout.photoRect, layout.canvasSize) * viewport.zoom;
  const center = getRectCenter(getVisibleRect(viewport, layout));
  return {
    scale,
    x: layout.canvasSize.width / 2 - center.x * scale,
    y: layout.canvasSize.height / 2 - center.y * scale,
  };
}

export function projectPoint(sourcePoint: Point, view: ViewTransform): Point {
  'worklet';
  return { x: sourcePoint.x * view.scale + view.x, y: sourcePoint.y * view.scale + view.y };
}

export function unprojectPoint(canvasPoint: Point, view: ViewTransform): Point {
  'worklet';
  return { x: (canvasPoint.x - view.x) / view.scale, y: (canvasPoint.y - view.y) / view.scale };
}

export function projectRect(sourceRect: Rect, view: ViewTransform): Rect {
  'worklet';
  const { x, y } = projectPoint(sourceRect, view);
  return { x, y, width: sourceRect.width * view.scale, height: sourceRect.height * view.scale };
}

/** Moves the photo by `offset`, in points. */
export function panViewport(viewport: Viewport, offset: Point, layout: CanvasLayout): Viewport {
  'worklet';
  const { scale } = getViewTransform(viewport, layout);
  const center = getRectCenter(getVisibleRect(viewport, layout));
  return {
    zoom: viewport.zoom,
    center: { x: center.x - offset.x / scale, y: center.y - offset.y / scale },
  };
}

/** Multiplies the zoom by `factor`, keeping the source pixel under `focalPoint` in position. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
  layout: CanvasLayout,
): Viewport {
  'worklet';
  const zoom = clamp(viewport.zoom * factor, 1, MAX_ZOOM);
  const anchor = unprojectPoint(focalPoint, getViewTransform(viewport, layout));
  const center = getRectCenter(getVisibleRect(viewport, layout));
  const ratio = viewport.zoom / zoom;
  return {
    zoom,
    center: {
      x: anchor.x + (center.x - anchor.x) * ratio,
      y: anchor.y + (center.y - anchor.y) * ratio,
    },
  };
}

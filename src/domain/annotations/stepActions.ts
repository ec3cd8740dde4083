import type { Annotation } from '../card';
import { getCropRect } from '../cropRect';
import type { Size } from '../geometry';
import { getAnnotationBox, setAnnotationBox, type LayerGeometry } from './annotationBox';
import { IDENTITY_TRANSFORM, transformBox, type BoxTransform } from './transformBox';

/** A fraction of the photo's width or height. */
const MOVE_STEP = 0.05;
const SCALE_STEP = 1.2;
const ROTATION_STEP = 15;

/** The discrete changes that replace gestures for a screen reader. */
export const MOVE_AND_RESIZE_ACTIONS = [
  'moveLeft',
  'moveRight',
  'moveUp',
  'moveDown',
  'enlarge',
  'shrink',
] as const;
export const STEP_ACTIONS = [...MOVE_AND_RESIZE_ACTIONS, 'rotateLeft', 'rotateRight'] as const;
export type StepAction = (typeof STEP_ACTIONS)[number];

const STEPS: Record<StepAction, Partial<BoxTransform>> = {
  moveLeft: { translation: { x: -MOVE_STEP, y: 0 } },
  moveRight: { translation: { x: MOVE_STEP, y: 0 } },
  moveUp: { translation: { x: 0, y: -MOVE_STEP } },
  moveDown: { translation: { x: 0, y: MOVE_STEP } },
  enlarge: { scale: SCALE_STEP },
  shrink: { scale: 1 / SCALE_STEP },
  rotateLeft: { rotation: -ROTATION_STEP },
  rotateRight: { rotation: ROTATION_STEP },
};

export function getStepTransform(action: StepAction, photoSize: Size): BoxTransform {
  const step = { ...IDENTITY_TRANSFORM, ...STEPS[action] };
  const { x, y } = step.translation;
  return { ...step, translation: { x: x * photoSize.width, y: y * photoSize.height } };
}

export function applyStepAction(
  annotation: Annotation,
  layer: LayerGeometry,
  action: StepAction,
): Annotation {
  const cropRect = getCropRect(layer);
  const box = getAnnotationBox(annotation, layer);
  const transform = getStepTransform(action, cropRect);
  return setAnnotationBox(annotation, layer, transformBox(box, transform, cropRect));
}

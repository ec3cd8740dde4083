import { SAMPLE_SCENES, type SampleName } from '../../dev/samples/sampleScenes';
import { ANNOTATION_COLORS } from '../../src/domain/annotationColors';
import {
  ARROW_WIDTH_PER_STROKE,
  getAnnotationBox,
  setAnnotationBox,
} from '../../src/domain/annotations/annotationBox';
import { createAnnotation } from '../../src/domain/annotations/createAnnotation';
import type { Annotation, AnnotationType, PhotoLayer } from '../../src/domain/card';
import { getCropRect } from '../../src/domain/cropRect';
import { buildLayer, createTestId } from '../../test/support/cardFactory';

/** Creates an annotation for a layer. All positions are in source pixels. */
type AnnotationFactory = (layer: PhotoLayer) => Annotation;
type Position = [x: number, y: number];

function createDefault(type: AnnotationType, layer: PhotoLayer, text?: string): Annotation {
  const visibleRect = getCropRect(layer);
  const color = ANNOTATION_COLORS.red;
  return createAnnotation({ id: createTestId(), type, color, text, layer, visibleRect });
}

export function defineArrow([tailX, tailY]: Position, [tipX, tipY]: Position): AnnotationFactory {
  return (layer) => {
    const arrow = createDefault('arrow', layer);
    return setAnnotationBox(arrow, layer, {
      center: { x: (tailX + tipX) / 2, y: (tailY + tipY) / 2 },
      width: arrow.strokeWidth * ARROW_WIDTH_PER_STROKE,
      height: Math.hypot(tipX - tailX, tipY - tailY),
      rotation: (Math.atan2(tailX - tipX, tipY - tailY) * 180) / Math.PI,
    });
  };
}

export function defineCircle([x, y]: Position, width: number, height: number): AnnotationFactory {
  const box = { center: { x, y }, width, height, rotation: 0 };
  return (layer) => setAnnotationBox(createDefault('circle', layer), layer, box);
}

function defineLabel(text: string, [x, y]: Position): AnnotationFactory {
  return (layer) => {
    const label = createDefault('text', layer, text);
    return setAnnotationBox(label, layer, { ...getAnnotationBox(label, layer), center: { x, y } });
  };
}

function defineMosaic([x, y]: Position, width: number, height: number): AnnotationFactory {
  const box = { center: { x, y }, width, height, rotation: 0 };
  return (layer) =>
    setAnnotationBox({ ...createDefault('mosaic', layer), color: '#B9A58F' }, layer, box);
}

export function buildSceneLayer(
  name: SampleName,
  factories: AnnotationFactory[],
  overrides: Partial<PhotoLayer> = {},
): PhotoLayer {
  const [{ width, height }] = SAMPLE_SCENES.filter((scene) => scene.name === name);
  const layer = buildLayer({ sourceUri: `${name}.jpg`, width, height, ...overrides });
  return { ...layer, annotations: factories.map((createForLayer) => createForLayer(layer)) };
}

export function buildStationLayer(label = 'Meet here', overrides: Partial<PhotoLayer> = {}) {
  const factories = [
    defineMosaic([1207, 570], 84, 100),
    defineMosaic([278, 590], 100, 112),
    defineCircle([400, 1085], 380, 130),
    defineArrow([1060, 1060], [625, 1080]),
    defineLabel(label, [1220, 1055]),
  ];
  return buildSceneLayer('station-gate', factories, overrides);
}

export function buildEntranceLayer(overrides: Partial<PhotoLayer> = {}) {
  const factories = [defineCircle([905, 853], 150, 150), defineArrow([660, 1240], [850, 935])];
  return buildSceneLayer('entrance', factories, overrides);
}

export function buildCarParkLayer(overrides: Partial<PhotoLayer> = {}) {
  const factories = [defineMosaic([1036, 794], 190, 64), defineArrow([620, 740], [310, 560])];
  return buildSceneLayer('car-park', factories, overrides);
}

export function buildStreetLayer(overrides: Partial<PhotoLayer> = {}) {
  const factories = [defineMosaic([187, 685], 80, 92), defineArrow([760, 960], [1280, 860])];
  return buildSceneLayer('street-corner', factories, overrides);
}

export function buildArrivalsLayer(overrides: Partial<PhotoLayer> = {}) {
  return buildSceneLayer('arrivals', [defineArrow([620, 760], [290, 580])], overrides);
}

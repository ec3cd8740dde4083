import { Picture, Skia } from '@shopify/react-native-skia';
import { render, screen } from '@testing-library/react-native';
import { createRef, Profiler, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CANVAS_SIZE, flushFrames, layoutCanvas } from '../../../../test/support/canvasGestures';
import { buildAnnotation, buildLayer } from '../../../../test/support/cardFactory';
import { latinFonts } from '../../../../test/support/nodeFonts';
import { rasterizeDrawing } from '../../../../test/support/skiaPixels';
import { getAnnotationBox, setAnnotationBox } from '../../../domain/annotations/annotationBox';
import { setInterfaceLanguage } from '../../../i18n/translator';
import { loadTypography } from '../../../rendering/typography';
import { EditorCanvas } from '../EditorCanvas';

export const PHOTO_COLOR = '#336699';

/** The photo is as large as the canvas, so one source pixel is one point. */
export async function loadSceneProps(annotations = []) {
  setInterfaceLanguage('en');
  return {
    layer: buildLayer({ ...CANVAS_SIZE, annotations }),
    image: rasterizeDrawing(CANVAS_SIZE, (canvas) => canvas.drawColor(Skia.Color(PHOTO_COLOR))),
    typography: await loadTypography(latinFonts),
    language: 'en',
  };
}

export function buildShape(type, { x = 200, y = 150, width = 80, height = 60, rotation = 0 } = {}) {
  const annotation = buildAnnotation({ type, text: type === 'text' ? 'Exit' : null });
  const box = { center: { x, y }, width, height, rotation };
  return setAnnotationBox(annotation, buildLayer(CANVAS_SIZE), box);
}

export async function captureCanvas() {
  await flushFrames();
  const picture = screen.UNSAFE_getByType(Picture).props.picture.get();
  return rasterizeDrawing(CANVAS_SIZE, (canvas) => canvas.drawPicture(picture));
}

/** Renders a canvas whose selection follows `onSelect`, but whose layer never changes. */
export async function renderEditorCanvas(annotations, initialSelectedId = null) {
  const sceneProps = await loadSceneProps(annotations);
  const ref = createRef();
  const [onSelect, onChange, onEditText, onDelete, onRender] = Array.from({ length: 5 }, () =>
    jest.fn(),
  );

  function Parent() {
    const [selectedId, setSelectedId] = useState(initialSelectedId);
    onSelect.mockImplementation(setSelectedId);
    const callbacks = { onSelect, onChange, onEditText, onDelete };
    return <EditorCanvas ref={ref} selectedId={selectedId} {...sceneProps} {...callbacks} />;
  }

  render(
    <GestureHandlerRootView>
      <Profiler id="canvas" onRender={onRender}>
        <Parent />
      </Profiler>
    </GestureHandlerRootView>,
  );
  layoutCanvas();
  await flushFrames();

  /** Returns the box that the latest `onChange` reported, rounded to 2 decimals. */
  function getChangedBox() {
    const { center, ...box } = getAnnotationBox(onChange.mock.lastCall[0], sceneProps.layer);
    const entries = Object.entries({ ...center, ...box });
    return Object.fromEntries(entries.map(([key, value]) => [key, Number(value.toFixed(2))]));
  }

  return { ...sceneProps, ref, onSelect, onChange, onEditText, onDelete, onRender, getChangedBox };
}

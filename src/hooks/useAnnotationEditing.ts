import { useRef, useState } from 'react';

import type { EditorCanvasHandle } from '../components/canvas/EditorCanvas';
import { useEditedPhoto } from '../contexts/EditedPhotoContext';
import { useRuntime } from '../contexts/RuntimeContext';
import { createAnnotation } from '../domain/annotations/createAnnotation';
import type { Annotation, AnnotationType, PhotoLayer } from '../domain/card';
import {
  addAnnotations,
  getNextAnnotationColor,
  removeAnnotation,
  replaceAnnotation,
  updateLayer,
} from '../domain/cardEdits';
import { getCropRect } from '../domain/cropRect';
import { TEXT_LIMITS, truncateText } from '../domain/text';
import { changeLabelText } from '../rendering/annotations/changeLabelText';
import { measureMosaicColor } from '../rendering/annotations/measureMosaicColor';
import { useEditedLayer } from './useOpenCard';
import { useTextContext } from './useTextContext';

export type AnnotationEditing = ReturnType<typeof useAnnotationEditing>;

/** The selection and the edits of the annotations on the Editor's canvas. */
export function useAnnotationEditing() {
  const { drafts, services, settings } = useRuntime();
  const layer = useEditedLayer();
  const photo = useEditedPhoto();
  const textContext = useTextContext();
  const canvasRef = useRef<EditorCanvasHandle>(null);
  const [selectedId, selectAnnotation] = useState<string | null>(null);

  const editLayer = (update: (current: PhotoLayer) => PhotoLayer) =>
    drafts.editCard((card) => updateLayer(card, layer.id, update));

  /** A mosaic takes the colour of the pixels around it. */
  function updateMosaicColor(annotation: Annotation): Annotation {
    if (annotation.type !== 'mosaic' || photo.status !== 'ready') return annotation;
    return { ...annotation, color: measureMosaicColor(photo.image, layer, annotation) };
  }

  function addAnnotation(type: AnnotationType, text = '', source: Annotation['source'] = 'manual') {
    const card = drafts.getOpenCard();
    if (!card) return;
    const labelText = truncateText(text, TEXT_LIMITS.label);
    const annotation = createAnnotation({
      id: services.createId(),
      type,
      text: labelText,
      source,
      color: getNextAnnotationColor(card, settings.store.getState().defaultColor),
      layer,
      visibleRect: canvasRef.current?.getVisibleRect() ?? getCropRect(layer),
    });
    const fittedAnnotation =
      type === 'text'
        ? changeLabelText(annotation, layer, labelText, textContext)
        : updateMosaicColor(annotation);
    editLayer((current) => addAnnotations(current, [fittedAnnotation]));
    selectAnnotation(annotation.id);
  }

  const changeAnnotation = (annotation: Annotation) =>
    editLayer((current) => replaceAnnotation(current, updateMosaicColor(annotation)));

  const deleteAnnotation = (id: string) => editLayer((current) => removeAnnotation(current, id));

  /** A label without text is deleted. */
  function commitLabelText(annotation: Annotation, text: string) {
    if (text.trim() === '') deleteAnnotation(annotation.id);
    else changeAnnotation(changeLabelText(annotation, layer, text.trim(), textContext));
  }

  return {
    layer,
    canvasRef,
    selectedAnnotation: layer.annotations.find(({ id }) => id === selectedId),
    selectAnnotation,
    addAnnotation,
    changeAnnotation,
    deleteAnnotation,
    commitLabelText,
  };
}

import { useTranslation } from 'react-i18next';

import { getAnnotationBox, getBoxBounds } from '../../domain/annotations/annotationBox';
import { getSelectionFrame } from '../../domain/annotations/handles';
import { applyStepAction, STEP_ACTIONS } from '../../domain/annotations/stepActions';
import {
  getFitViewport,
  getViewTransform,
  projectRect,
  type CanvasLayout,
} from '../../domain/annotations/viewport';
import type { Annotation, PhotoLayer } from '../../domain/card';
import { AccessibleRegion, type CanvasAction } from './AccessibleRegion';

export interface AnnotationEditingProps {
  layer: PhotoLayer;
  selectedId: string | null;
  onSelect(id: string | null): void;
  /** Called once per gesture or accessibility action. */
  onChange(annotation: Annotation): void;
  onEditText(id: string): void;
  onDelete(id: string): void;
}

const SHAPE_ACTIONS: CanvasAction[] = [...STEP_ACTIONS, 'delete'];
const LABEL_ACTIONS: CanvasAction[] = ['editText', ...SHAPE_ACTIONS];

/** Exposes the photo and its annotations to screen readers, at their positions without zoom. */
export function AnnotationRegions({
  layer,
  layout,
  selectedId,
  onSelect,
  onChange,
  onEditText,
  onDelete,
}: AnnotationEditingProps & { layout: CanvasLayout }) {
  const { t } = useTranslation();
  const view = getViewTransform(getFitViewport(layout.photoRect), layout);

  function performAction(annotation: Annotation, action: CanvasAction) {
    if (action === 'delete') onDelete(annotation.id);
    else if (action === 'editText') onEditText(annotation.id);
    else onChange(applyStepAction(annotation, layer, action));
  }

  return (
    <>
      <AccessibleRegion
        label={t('canvas.photo')}
        rect={projectRect(layout.photoRect, view)}
        onActivate={selectedId === null ? undefined : () => onSelect(null)}
      />
      {layer.annotations.map((annotation) => (
        <AccessibleRegion
          key={annotation.id}
          label={t(`canvas.types.${annotation.type}`, { text: annotation.text ?? '' })}
          rect={getBoxBounds(getSelectionFrame(getAnnotationBox(annotation, layer), view))}
          isSelected={annotation.id === selectedId}
          actions={annotation.type === 'text' ? LABEL_ACTIONS : SHAPE_ACTIONS}
          onAction={(action) => performAction(annotation, action)}
          onActivate={() => onSelect(annotation.id)}
        />
      ))}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { DirectionSheet } from '../components/route/DirectionSheet';
import { InstructionSheet } from '../components/route/InstructionSheet';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Direction, PhotoLayer } from '../domain/card';
import { moveStep, removeStep, updateLayer } from '../domain/cardEdits';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useOpenCard } from './useOpenCard';
import { usePhotoSourceSheet } from './usePhotoSourceSheet';
import { useUndoToast } from './useUndoToast';

/** The actions of the route step at `index`. */
export function useStepActions(layer: PhotoLayer, index: number) {
  const { t } = useTranslation();
  const { drafts, overlays } = useRuntime();
  const { navigate } = useAppNavigation();
  const { id: cardId, layers } = useOpenCard();
  const requestPhotos = usePhotoSourceSheet();
  const showUndoToast = useUndoToast();

  const setDirection = (direction: Direction) =>
    drafts.editCard((card) =>
      updateLayer(card, layer.id, (current) => ({ ...current, direction })),
    );

  return {
    isOnlyStep: layers.length === 1,
    editPhoto() {
      drafts.setEditedLayer(layer.id);
      navigate('Editor');
    },
    replacePhoto: () => requestPhotos({ type: 'replacement', cardId, layerId: layer.id }),
    chooseDirection: () =>
      overlays.openSheet(
        <DirectionSheet selectedDirection={layer.direction} onSelect={setDirection} />,
      ),
    editInstruction: () =>
      overlays.openSheet(<InstructionSheet layer={layer} stepNumber={index + 1} />),
    moveBy: (offset: number) => drafts.editCard((card) => moveStep(card, index, index + offset)),
    removeStep() {
      drafts.editCard((card) => removeStep(card, layer.id));
      showUndoToast(t('route.stepRemoved'), 'trash-outline');
    },
  };
}

import { dequal } from 'dequal';
import { useStore } from 'zustand';

import type { DraftState } from '../contexts/draftStore';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Card } from '../domain/card';
import { findLayer, getPhotoAppearance } from '../domain/cardEdits';

/** In a route step's Editor, only changes to that photo can be seen, so only they can be undone. */
function canRestore({ history, editedLayerId }: DraftState, target: Card | undefined): boolean {
  if (!history || !target) return false;
  if (target.kind === 'meeting' || editedLayerId === null) return true;
  const layer = findLayer(history.present, editedLayerId);
  const targetLayer = findLayer(target, editedLayerId);
  return Boolean(
    layer && targetLayer && !dequal(getPhotoAppearance(layer), getPhotoAppearance(targetLayer)),
  );
}

export function useUndoControls() {
  const { store, undoEdit, redoEdit } = useRuntime().drafts;
  return {
    canUndo: useStore(store, (state) => canRestore(state, state.history?.past.at(-1))),
    canRedo: useStore(store, (state) => canRestore(state, state.history?.future[0])),
    undoEdit,
    redoEdit,
  };
}

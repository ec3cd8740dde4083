import { useStore } from 'zustand';

import { useRuntime } from '../contexts/RuntimeContext';
import type { Card, PhotoLayer } from '../domain/card';
import { findLayer } from '../domain/cardEdits';

/** Returns the open card. Only components that are mounted while a card is open may call it. */
export function useOpenCard(): Card {
  return useStore(useRuntime().drafts.store, ({ history }) => {
    if (!history) throw new Error('useOpenCard requires an open card.');
    return history.present;
  });
}

/** Returns the layer on the canvas. It keeps its identity while other fields of the card change. */
export function useEditedLayer(): PhotoLayer {
  return useStore(useRuntime().drafts.store, ({ history, editedLayerId }) => {
    if (!history) throw new Error('useEditedLayer requires an open card.');
    return findLayer(history.present, editedLayerId) ?? history.present.layers[0];
  });
}

/** Returns the edited layer's position in a route, from 1; `null` for a meeting card. */
export function useEditedStepNumber(): number | null {
  return useStore(useRuntime().drafts.store, ({ history, editedLayerId }) =>
    history?.present.kind === 'route'
      ? history.present.layers.findIndex(({ id }) => id === editedLayerId) + 1
      : null,
  );
}

import type { SkImage } from '@shopify/react-native-skia';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { findLayer } from '../domain/cardEdits';
import { useRuntime } from './RuntimeContext';

export type EditedPhoto =
  { status: 'loading' } | { status: 'missing' } | { status: 'ready'; image: SkImage };

const LOADING: EditedPhoto = { status: 'loading' };

const EditedPhotoContext = createContext<EditedPhoto>(LOADING);

/** Resizing blocks the JS thread, so it waits until the canvas is on screen. */
export const RESIZE_DELAY_MS = 250;

/** Keeps a meeting card's photo resized for its export, so that Preview opens sooner. */
function usePreparedMeetingPhoto(isDecoded: boolean): void {
  const { drafts, renderer } = useRuntime();
  const layer = useStore(drafts.store, ({ history }) =>
    history?.present.kind === 'meeting' ? history.present.layers[0] : null,
  );
  const layout = useStore(drafts.store, ({ history }) => history?.present.layout);

  useEffect(() => {
    if (!isDecoded || !layer || !layout) return;
    // After a failure the export resizes the photo itself, and reports its own error.
    const preparePhoto = () => void renderer.prepareMeetingPhoto(layer, layout).catch(() => null);
    const timer = setTimeout(preparePhoto, RESIZE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDecoded, layer, layout, renderer]);
}

/** Keeps the edited layer's photo decoded above the navigator, for the Editor, Crop and Preview. */
export function EditedPhotoProvider({ children }: PropsWithChildren) {
  const { drafts, renderer } = useRuntime();
  const path = useStore(
    drafts.store,
    ({ history, editedLayerId }) => history && findLayer(history.present, editedLayerId)?.sourceUri,
  );
  const [decoded, setDecoded] = useState<{ path: string; photo: EditedPhoto } | null>(null);

  useEffect(() => {
    if (!path) return;
    let isCurrent = true;
    const pendingLease = renderer.acquirePhoto(path).catch(() => null);
    void pendingLease.then((lease) => {
      if (!isCurrent) return;
      const photo: EditedPhoto = lease
        ? { status: 'ready', image: lease.image }
        : { status: 'missing' };
      setDecoded({ path, photo });
    });
    return () => {
      isCurrent = false;
      setDecoded(null);
      void pendingLease.then((lease) => lease?.release());
    };
  }, [path, renderer]);

  const photo = decoded && decoded.path === path ? decoded.photo : LOADING;
  usePreparedMeetingPhoto(photo.status === 'ready');
  return <EditedPhotoContext value={photo}>{children}</EditedPhotoContext>;
}

export function useEditedPhoto(): EditedPhoto {
  return use(EditedPhotoContext);
}

import { useTranslation } from 'react-i18next';

import { useRuntime } from '../contexts/RuntimeContext';
import type { PhotoLayer } from '../domain/card';
import { findLayer, updateLayer } from '../domain/cardEdits';
import { coverFaces, createFaceMosaic, type FaceCover } from '../domain/faces';
import { measureMosaicColor } from '../rendering/annotations/measureMosaicColor';
import { getFaceQuery } from './faceQuery';
import { useAction } from './useAction';
import { useIsMounted } from './useIsMounted';
import { useUndoToast } from './useUndoToast';

/** Returns the action that covers the visible faces of the given layers, as one undo step. */
export function useFaceHiding() {
  const { t } = useTranslation();
  const { drafts, overlays, queryClient, renderer, services } = useRuntime();
  const isMounted = useIsMounted();
  const showUndoToast = useUndoToast();

  async function detectFaceCovers(layer: PhotoLayer): Promise<FaceCover[]> {
    const faces = await queryClient.fetchQuery(getFaceQuery(services.vision, layer));
    if (faces.length === 0) return [];
    const { image, release } = await renderer.acquirePhoto(layer.sourceUri);
    try {
      return faces.map((face) => {
        const id = services.createId();
        const color = measureMosaicColor(
          image,
          layer,
          createFaceMosaic({ id, face, color: '' }, layer),
        );
        return { id, face, color };
      });
    } finally {
      release();
    }
  }

  /** Face boxes are in source pixels, so they stay valid if the crop changed during detection. */
  function applyFaceCovers(results: { layer: PhotoLayer; covers: FaceCover[] }[]) {
    let hiddenCount = 0;
    drafts.editCard((openCard) =>
      results.reduce((card, { layer, covers }) => {
        const current = findLayer(card, layer.id);
        if (current?.sourceUri !== layer.sourceUri) return card;
        const covered = coverFaces(current, covers);
        hiddenCount += covered.annotations.length - current.annotations.length;
        return updateLayer(card, layer.id, () => covered);
      }, openCard),
    );
    return hiddenCount;
  }

  async function hideFaces(layers: PhotoLayer[]) {
    const results = [];
    for (const layer of layers) results.push({ layer, covers: await detectFaceCovers(layer) });
    if (!isMounted()) return;

    const count = applyFaceCovers(results);
    if (count > 0) return showUndoToast(t('faces.hidden', { count }), 'eye-off-outline');
    const hasFaces = results.some(({ covers }) => covers.length > 0);
    overlays.showToast({
      message: t(hasFaces ? 'faces.alreadyHidden' : 'faces.none'),
      icon: 'happy-outline',
    });
  }

  return useAction((layers: PhotoLayer[]) =>
    hideFaces(layers).catch(() =>
      overlays.showToast({ message: t('faces.failed'), icon: 'alert-circle-outline' }),
    ),
  );
}

import { dequal } from 'dequal';
import { useState } from 'react';

import { useRuntime } from '../contexts/RuntimeContext';
import { FULL_CROP } from '../domain/card';
import { updateLayer } from '../domain/cardEdits';
import { applyCrop } from '../domain/crop/applyCrop';
import { fitCropToRatio, type CropRatio } from '../domain/crop/cropRatios';
import { useEditedLayer } from './useOpenCard';

/** The crop being chosen for the edited layer. The card changes only on `commitCrop`. */
export function useCropSelection() {
  const { drafts } = useRuntime();
  const layer = useEditedLayer();
  const [crop, setCrop] = useState(layer.crop);
  const [ratio, setRatio] = useState<CropRatio>('free');

  return {
    layer,
    crop,
    ratio,
    setCrop,
    selectRatio(nextRatio: CropRatio) {
      setRatio(nextRatio);
      setCrop(fitCropToRatio(crop, layer, nextRatio));
    },
    resetCrop() {
      setRatio('free');
      setCrop(FULL_CROP);
    },
    commitCrop() {
      if (dequal(crop, layer.crop)) return;
      drafts.editCard((card) => updateLayer(card, layer.id, (current) => applyCrop(current, crop)));
    },
  };
}

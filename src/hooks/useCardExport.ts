import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getExportInput } from '../contexts/cardExporter';
import type { Card } from '../domain/card';
import { useCardSharing } from './useCardSharing';
import { useLocale } from './useLocale';

/** Keeps the export of `card` up to date. It is the same file that Share and Save send. */
export function useCardExport(card: Card) {
  const {
    mutate,
    data: image,
    error,
  } = useMutation({ mutationFn: useCardSharing().prepareExport });
  const inputKey = JSON.stringify(getExportInput(card, useLocale().getCardLabels(card)));

  const exportCurrentCard = useEffectEvent(() => mutate(card));
  useEffect(() => exportCurrentCard(), [inputKey]);

  return { image, error, retryExport: () => mutate(card) };
}

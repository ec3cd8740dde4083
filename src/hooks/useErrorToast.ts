import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../contexts/RuntimeContext';
import { StorageFullError } from '../services/fileStore';
import { UnreadableCardError } from '../storage/cardRows';
import { ImageTooLargeError, IMPORT_LIMITS, UnreadableImageError } from '../storage/importPhoto';

function describeError(error: unknown, t: TFunction): string {
  if (error instanceof StorageFullError) return t('errors.storageFull');
  if (error instanceof UnreadableImageError) return t('errors.unreadableImage');
  if (error instanceof ImageTooLargeError) return t('errors.imageTooLarge', IMPORT_LIMITS);
  if (error instanceof UnreadableCardError) return t('errors.unreadableCard');
  return t('errors.generic');
}

/** Returns a function that explains an error to the user in a toast. */
export function useErrorToast() {
  const { t } = useTranslation();
  const { overlays } = useRuntime();
  return (error: unknown) =>
    overlays.showToast({ message: describeError(error, t), icon: 'alert-circle-outline' });
}

import { useTranslation } from 'react-i18next';

import { useRuntime } from '../contexts/RuntimeContext';
import { getPhotoLimit, type PhotoTarget } from '../domain/photoTarget';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useErrorToast } from './useErrorToast';

/** Imports incoming photos behind a progress overlay, then shows the card that received them. */
export function usePhotoImport() {
  const { t } = useTranslation();
  const { importPhotos, overlays, services, settings } = useRuntime();
  const { showCardEditor } = useAppNavigation();
  const showError = useErrorToast();

  async function importUris(
    target: PhotoTarget,
    uris: string[],
    options?: { keepsFiles: boolean },
  ) {
    if (uris.length === 0) return;
    const { card, errors } = await overlays.runWithProgress(t('photoSource.importing'), () =>
      importPhotos(target, uris, options),
    );
    if (card) showCardEditor(card.kind);
    if (errors.length > 0) showError(errors[0]);
  }

  /** The target only serves recovery, so a failure to store it does not stop the picker. */
  const storePendingTarget = (pendingPhotoTarget: PhotoTarget | null) =>
    settings.updateSettings({ pendingPhotoTarget }).catch(() => undefined);

  async function importFromLibrary(target: PhotoTarget) {
    await storePendingTarget(target);
    const uris = await services.photoLibrary
      .pickPhotos(getPhotoLimit(target))
      .finally(() => storePendingTarget(null));
    await importUris(target, uris);
  }

  /** Finishes a pick during which Android ended the process. */
  async function importPendingPhotos() {
    const target = settings.store.getState().pendingPhotoTarget;
    if (!target) return;
    await storePendingTarget(null);
    await importUris(target, await services.photoLibrary.getPendingPhotos());
  }

  return { importUris, importFromLibrary, importPendingPhotos };
}

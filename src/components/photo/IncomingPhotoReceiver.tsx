import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '../../contexts/RuntimeContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { UnreadableImageError } from '../../storage/importPhoto';

/** Imports the photos that arrive without a tap: shared in, or left by an interrupted picker. */
export function IncomingPhotoReceiver() {
  const { overlays, services } = useRuntime();
  const { importUris, importPendingPhotos } = usePhotoImport();
  const showError = useErrorToast();

  const recoverPendingPhotos = useEffectEvent(() => importPendingPhotos().catch(showError));
  useEffect(() => void recoverPendingPhotos(), []);

  function handleSharedPhoto(uri: string) {
    overlays.closeSheet();
    importUris({ type: 'newCard', kind: 'meeting', templateId: null }, [uri]).catch(showError);
  }

  return (
    <services.SharedPhotoListener
      onPhoto={handleSharedPhoto}
      onError={() => showError(new UnreadableImageError('The share holds no readable image.'))}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/RuntimeContext';
import type { PhotoTarget } from '../../domain/settings';
import { useAction } from '../../hooks/useAction';
import { getPhotoLimit, usePhotoImport } from '../../hooks/usePhotoImport';
import { useSheetAction } from '../../hooks/useSheetAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionRow } from '../ui/ActionRow';
import { SheetCancelButton, SheetHeader } from '../ui/SheetParts';

function PhotoSourceSheet({ target }: { target: PhotoTarget }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const closeThen = useSheetAction();
  const importFromLibrary = useAction(usePhotoImport().importFromLibrary);
  const limit = getPhotoLimit(target);

  return (
    <>
      <SheetHeader
        title={t(target.type === 'replacement' ? 'route.replacePhoto' : 'photoSource.title')}
      />
      <ActionRow
        icon="camera-outline"
        title={t('photoSource.camera')}
        subtitle={t('photoSource.cameraHint')}
        onPress={closeThen(() => navigate('Camera', { target }))}
      />
      <ActionRow
        icon="images-outline"
        title={t('photoSource.library')}
        subtitle={
          limit > 1 ? t('photoSource.libraryHintMultiple', { limit }) : t('photoSource.libraryHint')
        }
        onPress={closeThen(() => importFromLibrary.run(target))}
      />
      <SheetCancelButton />
    </>
  );
}

/** Returns a function that asks for the photos of `target`. */
export function usePhotoSourceSheet() {
  const { openSheet } = useRuntime().overlays;
  return (target: PhotoTarget) => openSheet(<PhotoSourceSheet target={target} />);
}

import { useTranslation } from 'react-i18next';

import { getPhotoLimit, type PhotoTarget } from '../../domain/photoTarget';
import { useAction } from '../../hooks/useAction';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { useSheetAction } from '../../hooks/useSheetAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionRow } from '../ui/ActionRow';
import { SheetCancelButton, SheetHeader } from '../ui/SheetParts';

export function PhotoSourceSheet({ target }: { target: PhotoTarget }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const createSheetAction = useSheetAction();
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
        onPress={createSheetAction(() => navigate('Camera', { target }))}
      />
      <ActionRow
        icon="images-outline"
        title={t('photoSource.library')}
        subtitle={
          limit > 1 ? t('photoSource.libraryHintMultiple', { limit }) : t('photoSource.libraryHint')
        }
        onPress={createSheetAction(() => importFromLibrary.run(target))}
      />
      <SheetCancelButton />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/RuntimeContext';
import type { Place } from '../../domain/card';
import { formatCoordinates } from '../../domain/coordinates';
import { createPinStart } from '../../domain/pinStart';
import { useSheetAction } from '../../hooks/useSheetAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionRow } from '../ui/ActionRow';
import { SheetCancelButton, SheetHeader } from '../ui/SheetParts';

export function PlaceSheet({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { drafts } = useRuntime();
  const { navigate } = useAppNavigation();
  const createSheetAction = useSheetAction();
  const showUndoToast = useUndoToast();

  function removePlace() {
    drafts.editCard((card) => ({ ...card, place: null }));
    showUndoToast(t('place.removed'), 'trash-outline');
  }

  return (
    <>
      <SheetHeader title={place.name || t('place.unnamed')} />
      <ActionRow
        icon="location-outline"
        title={t('place.adjustPin')}
        subtitle={formatCoordinates(place)}
        onPress={createSheetAction(() => navigate('PinAdjust', { start: createPinStart(place) }))}
      />
      <ActionRow
        icon="search-outline"
        title={t('place.change')}
        onPress={createSheetAction(() => navigate('PlaceSearch'))}
      />
      <ActionRow
        icon="trash-outline"
        title={t('place.remove')}
        isDestructive
        onPress={createSheetAction(removePlace)}
      />
      <SheetCancelButton />
    </>
  );
}

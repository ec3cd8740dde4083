import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/RuntimeContext';
import { TEXT_LIMITS } from '../../domain/text';
import type { PinAdjustment } from '../../hooks/usePinAdjustment';
import { SheetHeader } from '../ui/SheetParts';
import { TextField } from '../ui/TextField';

export function PlaceNameSheet({ pin }: { pin: PinAdjustment }) {
  const { t } = useTranslation();
  const { closeSheet } = useRuntime().overlays;
  return (
    <>
      <SheetHeader title={t('pin.editName')} onDone={closeSheet} />
      <TextField
        label={t('pin.name')}
        initialText={pin.name}
        limit={TEXT_LIMITS.placeName}
        autoFocus
        onChange={pin.setName}
      />
      <TextField
        label={t('pin.address')}
        initialText={pin.address}
        limit={TEXT_LIMITS.placeAddress}
        onChange={pin.setAddress}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/RuntimeContext';
import type { Coordinates } from '../../domain/coordinates';
import { parseLocationText } from '../../domain/parseLocationText';
import { createMapPickStart, createPinStart, type PinStart } from '../../domain/pinStart';
import { useAction } from '../../hooks/useAction';
import { useDeviceCoordinates } from '../../hooks/useDeviceCoordinates';
import { AdaptiveRow } from '../ui/AdaptiveRow';
import { Tile } from '../ui/Tile';

interface PlaceShortcutsProps {
  origin: Coordinates | null;
  onChoose(start: PinStart): void;
}

/** The ways to set a pin without a search result. */
export function PlaceShortcuts({ origin, onChoose }: PlaceShortcutsProps) {
  const { t } = useTranslation();
  const { overlays, services } = useRuntime();
  const locate = useDeviceCoordinates((coordinates) => onChoose(createPinStart(coordinates)));

  const pasteLink = useAction(async () => {
    const location = parseLocationText(await services.clipboard.readText());
    if (location.ok) onChoose(createPinStart(location));
    else
      overlays.showToast({
        message: t(`place.textErrors.${location.reason}`),
        icon: 'clipboard-outline',
      });
  });

  return (
    <AdaptiveRow>
      <Tile
        icon="locate-outline"
        label={t('place.myLocation')}
        isLoading={locate.isRunning}
        onPress={locate.run}
      />
      <Tile
        icon="map-outline"
        label={t('place.pickOnMap')}
        onPress={() => onChoose(createMapPickStart(origin))}
      />
      <Tile icon="clipboard-outline" label={t('place.pasteLink')} onPress={pasteLink.run} />
    </AdaptiveRow>
  );
}

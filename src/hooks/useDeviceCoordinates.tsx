import { useTranslation } from 'react-i18next';

import { PermissionSheet } from '../components/ui/PermissionSheet';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Coordinates } from '../domain/coordinates';
import { withTimeout } from '../services/withTimeout';
import { useAction } from './useAction';
import { useIsMounted } from './useIsMounted';

const LOCATION_TIMEOUT_MS = 15_000;

/** Returns the action that asks for permission and passes the device's position to `onLocated`. */
export function useDeviceCoordinates(onLocated: (coordinates: Coordinates) => void) {
  const { t } = useTranslation();
  const { overlays, services } = useRuntime();
  const isMounted = useIsMounted();

  return useAction(async () => {
    if ((await services.location.permission.request()) !== 'granted') {
      overlays.openSheet(
        <PermissionSheet
          title={t('place.locationDeniedTitle')}
          message={t('place.locationDeniedMessage')}
        />,
      );
      return;
    }
    const coordinates = await withTimeout(LOCATION_TIMEOUT_MS, () =>
      services.location.getCurrentPosition(),
    ).catch(() => null);
    if (!isMounted()) return;
    if (coordinates) onLocated(coordinates);
    else overlays.showToast({ message: t('place.locationFailed'), icon: 'locate-outline' });
  });
}

import { useTranslation } from 'react-i18next';

import { formatCoordinates, type Coordinates } from '../../domain/coordinates';
import { createPinStart, type PinStart } from '../../domain/pinStart';
import type { PlaceSearchState } from '../../hooks/usePlaceSearch';
import type { PlaceCategory, PlaceResult } from '../../services/places';
import type { IconName } from '../../theme/icons';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Group } from '../ui/Group';
import { PlaceListSkeleton } from './PlaceListSkeleton';
import { PlaceRow } from './PlaceRow';

const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  station: 'train-outline',
  airport: 'airplane-outline',
  landmark: 'flag-outline',
  stadium: 'trophy-outline',
  town: 'business-outline',
};

function getResultStart(result: PlaceResult): PinStart {
  const precision = result.isApproximate ? 'approximate' : 'exact';
  return createPinStart({ ...result, providerRef: result.id }, precision);
}

interface PlaceSearchOutcomeProps {
  search: PlaceSearchState;
  origin: Coordinates | null;
  onChoose(start: PinStart): void;
}

export function PlaceSearchOutcome({ search, origin, onChoose }: PlaceSearchOutcomeProps) {
  const { t } = useTranslation();

  switch (search.status) {
    case 'idle':
      return (
        <EmptyState
          icon="location-outline"
          title={t('place.introTitle')}
          message={t('place.introMessage')}
        />
      );
    case 'loading':
      return <PlaceListSkeleton />;
    case 'unavailable':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('place.offlineTitle')}
          message={t('place.offlineMessage')}
          action={search.retry && { label: t('common.retry'), onPress: search.retry }}
        />
      );
    case 'invalidLocation':
      return (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t(`place.textErrors.${search.reason}`)}
        />
      );
    case 'coordinates':
      return (
        <Group>
          <PlaceRow
            icon="location-outline"
            title={search.location.name ?? t('place.typedCoordinates')}
            subtitle={formatCoordinates(search.location)}
            coordinates={search.location}
            origin={origin}
            onPress={() => onChoose(createPinStart(search.location))}
          />
        </Group>
      );
    case 'results':
      if (search.results.length === 0) {
        return (
          <EmptyState
            icon="search-outline"
            title={t('place.noResultsTitle')}
            message={t('place.noResultsMessage')}
          />
        );
      }
      return (
        <Group>
          {search.results.map((result) => (
            <PlaceRow
              key={result.id}
              icon={CATEGORY_ICONS[result.category]}
              title={result.name}
              subtitle={[result.alternateName, result.area].filter(Boolean).join(' · ')}
              coordinates={result}
              origin={origin}
              onPress={() => onChoose(getResultStart(result))}
            />
          ))}
        </Group>
      );
  }
}

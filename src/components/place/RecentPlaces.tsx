import { useTranslation } from 'react-i18next';

import type { Place } from '../../domain/card';
import { formatCoordinates, type Coordinates } from '../../domain/coordinates';
import { createPinStart, type PinStart } from '../../domain/pinStart';
import { Group } from '../ui/Group';
import { SectionHeading } from '../ui/Headings';
import { PlaceRow } from './PlaceRow';

interface RecentPlacesProps {
  places: Place[];
  origin: Coordinates | null;
  onChoose(start: PinStart): void;
}

export function RecentPlaces({ places, origin, onChoose }: RecentPlacesProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('place.recent')} />
      <Group>
        {places.map((place) => (
          <PlaceRow
            key={place.id}
            icon="time-outline"
            title={place.name || t('place.unnamed')}
            subtitle={place.address || formatCoordinates(place)}
            coordinates={place}
            origin={origin}
            onPress={() => onChoose(createPinStart(place))}
          />
        ))}
      </Group>
    </>
  );
}

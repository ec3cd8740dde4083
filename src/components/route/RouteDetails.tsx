import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/RuntimeContext';
import { useLocale } from '../../hooks/useLocale';
import { useOpenCard } from '../../hooks/useOpenCard';
import { usePlaceChooser } from '../../hooks/usePlaceChooser';
import { formatCardDateTime } from '../../i18n/formatCardDetails';
import { CardLanguageRow } from '../details/CardLanguageRow';
import { DateTimeSheet } from '../details/DateTimeSheet';
import { Group } from '../ui/Group';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Row';

/** The destination, date and language, which all steps share. */
export function RouteDetails() {
  const { t } = useTranslation();
  const { openSheet } = useRuntime().overlays;
  const card = useOpenCard();
  const choosePlace = usePlaceChooser();
  const dateTime = formatCardDateTime(useLocale().getCardLabels({ ...card, languageCode: null }));
  const { place } = card;

  return (
    <Group>
      <Row
        leading={<IconBadge icon="location-outline" size="small" />}
        title={place ? place.name || t('place.unnamed') : t('route.addDestination')}
        subtitle={t(place ? 'route.destination' : 'route.addDestinationHint')}
        onPress={choosePlace}
      />
      <Row
        leading={<IconBadge icon="calendar-outline" size="small" />}
        title={dateTime || t('route.addDateTime')}
        subtitle={dateTime && t('dateTime.title')}
        onPress={() => openSheet(<DateTimeSheet />)}
      />
      <CardLanguageRow />
    </Group>
  );
}

import { measureDistance, type Coordinates } from '../../domain/coordinates';
import { useLocale } from '../../hooks/useLocale';
import { formatDistance } from '../../i18n/formats';
import type { IconName } from '../../theme/icons';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Row';

interface PlaceRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  coordinates: Coordinates;
  /** Without an origin, the row shows no distance. */
  origin: Coordinates | null;
  onPress(): void;
}

export function PlaceRow({ icon, coordinates, origin, ...rowProps }: PlaceRowProps) {
  const locale = useLocale();
  const meters = origin ? measureDistance(origin, coordinates) : 0;
  return (
    <Row
      {...rowProps}
      leading={<IconBadge icon={icon} size="small" />}
      value={meters > 0 ? formatDistance(meters, locale) : undefined}
      trailing={null}
    />
  );
}

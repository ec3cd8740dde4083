import { useTranslation } from 'react-i18next';

import { DIRECTIONS, type Direction } from '../../domain/card';
import { useSheetAction } from '../../hooks/useSheetAction';
import { DIRECTION_ICONS } from '../../theme/icons';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { SheetCancelButton, SheetHeader } from '../ui/SheetParts';

interface DirectionSheetProps {
  selectedDirection: Direction | null;
  onSelect(direction: Direction): void;
}

export function DirectionSheet({ selectedDirection, onSelect }: DirectionSheetProps) {
  const { t } = useTranslation();
  const createSheetAction = useSheetAction();
  return (
    <>
      <SheetHeader title={t('route.direction')} />
      <Group>
        {DIRECTIONS.map((direction) => (
          <Row
            key={direction}
            leading={<Icon name={DIRECTION_ICONS[direction]} color="accent" />}
            title={t(`directions.${direction}`)}
            isSelected={direction === selectedDirection}
            onPress={createSheetAction(() => onSelect(direction))}
          />
        ))}
      </Group>
      <SheetCancelButton />
    </>
  );
}

import type { IconName } from '../../theme/icons';
import { Group } from './Group';
import { IconBadge } from './IconBadge';
import { Row } from './Row';

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress(): void;
}

/** A row on its own surface, as action sheets show it. */
export function ActionRow({ icon, isDestructive = false, ...rowProps }: ActionRowProps) {
  return (
    <Group>
      <Row
        {...rowProps}
        leading={<IconBadge icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
        titleColor={isDestructive ? 'danger' : 'textPrimary'}
        trailing={isDestructive ? null : undefined}
      />
    </Group>
  );
}

import { View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  label: string;
  isLoading?: boolean;
  onPress(): void;
}

export function Tile({ icon, label, isLoading = false, onPress }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} aria-busy={isLoading} onPress={onPress} style={styles.tile}>
      <View style={styles.iconRow}>
        <IconBadge icon={icon} size="small" />
        {isLoading && <Spinner />}
      </View>
      <AppText variant="captionStrong" android_hyphenationFrequency="normal">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: { ...getSurfaceStyle(palette, RADIUS.row), flexGrow: 1, gap: SPACING.sm, padding: 10 },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between' },
}));

import { View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';

export function PrivacySection({
  icon,
  title,
  body,
}: {
  icon: IconName;
  title: string;
  body: string;
}) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <IconBadge icon={icon} size="small" />
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
      </View>
      <AppText variant="secondary" color="textSecondary">
        {body}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  section: { ...getSurfaceStyle(palette, RADIUS.tile), gap: SPACING.sm, padding: SPACING.md + 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
}));

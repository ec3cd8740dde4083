import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { IconName } from '../../theme/icons';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/themedStyles';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: 'accent' | 'danger';
  action?: ButtonAction;
}

/** A notice that stays until its cause is gone. */
export function Banner({ icon, message, tone = 'accent', action }: BannerProps) {
  const backgroundColor = usePalette()[`${tone}Subtle`];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={icon} size={20} color={tone} />
        <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE.heading}>
          {message}
        </AppText>
      </View>
      {action && (
        <Button {...action} isCompact variant={tone === 'danger' ? 'danger' : 'primary'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 6,
    borderRadius: RADIUS.tile,
  },
  message: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.sm,
  },
});

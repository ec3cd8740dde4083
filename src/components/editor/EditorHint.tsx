import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { IconName } from '../../theme/icons';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface EditorHintProps {
  icon: IconName;
  message: string;
  onDismiss(): void;
}

/** A one-time tip above the photo, which blocks nothing. */
export function EditorHint({ icon, message, onDismiss }: EditorHintProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <View style={[styles.hint, { backgroundColor: usePalette().surfaceInverse }]}>
      <Icon name={icon} size={20} color="accentInverse" />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        color="textInverse"
        style={styles.message}
      >
        {message}
      </AppText>
      <IconButton icon="close" label={t('common.gotIt')} variant="inverse" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SPACING.md,
    marginVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.row,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});

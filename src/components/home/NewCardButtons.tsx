import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhotoSourceSheet } from '../../hooks/usePhotoSourceSheet';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';
import { AdaptiveRow } from '../ui/AdaptiveRow';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function NewCardButtons() {
  const { t } = useTranslation();
  const styles = useStyles();
  const requestPhotos = usePhotoSourceSheet();
  return (
    <View style={styles.container}>
      <AdaptiveRow>
        <Touchable
          onPress={() => requestPhotos({ type: 'newCard', kind: 'meeting', templateId: null })}
          style={[styles.button, styles.primaryButton]}
        >
          <Icon name="camera-outline" size={28} color="onAccent" />
          <AppText variant="bodyStrong" color="onAccent">
            {t('home.newMeetingCard')}
          </AppText>
        </Touchable>
        <Touchable
          onPress={() => requestPhotos({ type: 'newCard', kind: 'route', templateId: null })}
          style={styles.button}
        >
          <Icon name="footsteps-outline" size={28} color="accent" />
          <AppText variant="bodyStrong">{t('home.newRouteCard')}</AppText>
        </Touchable>
      </AdaptiveRow>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { paddingTop: SPACING.sm },
  button: {
    ...getSurfaceStyle(palette, RADIUS.tile),
    flexGrow: 1,
    minHeight: 100,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md + 1,
  },
  primaryButton: { backgroundColor: palette.accent, borderColor: palette.accent },
}));

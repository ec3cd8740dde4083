import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveErrorBanner } from '../components/app/SaveErrorBanner';
import { PinMap } from '../components/place/PinMap';
import { PIN_PANEL_OVERLAP, PinPanel } from '../components/place/PinPanel';
import { AppText } from '../components/ui/AppText';
import { CenteredMessage } from '../components/ui/CenteredMessage';
import { IconButton } from '../components/ui/IconButton';
import { headerStyles } from '../components/ui/ScreenHeader';
import { ToastHost } from '../components/ui/ToastHost';
import { usePinAdjustment } from '../hooks/usePinAdjustment';
import type { ScreenProps } from '../navigation/routes';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/themedStyles';

export function PinAdjustScreen({ navigation, route }: ScreenProps<'PinAdjust'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const pin = usePinAdjustment(route.params.start);

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {pin.isMapAvailable ? (
          <PinMap pin={pin} />
        ) : (
          <View style={[styles.fill, styles.message, { marginTop: top }]}>
            <CenteredMessage
              icon="cloud-offline-outline"
              title={t('pin.mapUnavailableTitle')}
              message={t(
                pin.hasCoordinates ? 'pin.mapUnavailableMessage' : 'pin.mapUnavailableNoSpot',
              )}
            />
          </View>
        )}
        <View style={[styles.topControls, { top }]}>
          <View style={[headerStyles.bar, styles.passThrough]}>
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              variant="floating"
              onPress={() => navigation.goBack()}
            />
            <View style={styles.hintArea}>
              {pin.isMapAvailable && (
                <AppText
                  variant="captionStrong"
                  maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
                  color="textInverse"
                  isCentered
                  style={styles.hint}
                >
                  {t('pin.dragHint')}
                </AppText>
              )}
            </View>
            <IconButton
              icon="locate-outline"
              label={t('place.myLocation')}
              variant="floating"
              isLoading={pin.locate.isRunning}
              onPress={pin.locate.run}
            />
          </View>
          <SaveErrorBanner />
        </View>
        <ToastHost bottom={PIN_PANEL_OVERLAP + MIN_TOUCH_SIZE} />
      </View>
      <PinPanel pin={pin} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  fill: { flex: 1 },
  message: { paddingTop: MIN_TOUCH_SIZE, paddingBottom: PIN_PANEL_OVERLAP },
  topControls: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  hintArea: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.surfaceInverse,
  },
}));

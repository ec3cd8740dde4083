import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../../contexts/RuntimeContext';
import { formatCoordinates } from '../../domain/coordinates';
import { useLocale } from '../../hooks/useLocale';
import type { PinAdjustment } from '../../hooks/usePinAdjustment';
import { formatDistance } from '../../i18n/formats';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { PlaceNameSheet } from './PlaceNameSheet';

/** The panel's rounded top lies over the map by this many points. */
export const PIN_PANEL_OVERLAP = RADIUS.sheet;

export function PinPanel({ pin }: { pin: PinAdjustment }) {
  const { t } = useTranslation();
  const { openSheet } = useRuntime().overlays;
  const locale = useLocale();
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);

  // The panel's height must not change when the pin moves: that would resize the map under it.
  const position = [
    pin.hasCoordinates ? formatCoordinates(pin.center) : ' ',
    pin.movedMeters > 0 && pin.start.precision !== 'unknown'
      ? t('pin.distanceMoved', { distance: formatDistance(pin.movedMeters, locale) })
      : ' ',
  ];

  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        {pin.start.precision === 'approximate' && (
          <Banner icon="information-circle-outline" message={t('pin.approximate')} />
        )}
        <View style={styles.summary}>
          <View style={styles.text}>
            <AppText role="heading" variant="heading">
              {pin.name || t('place.unnamed')}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {[pin.address, ...position].filter(Boolean).join('\n')}
            </AppText>
          </View>
          <IconButton
            icon="create-outline"
            label={t('pin.editName')}
            onPress={() => openSheet(<PlaceNameSheet pin={pin} />)}
          />
        </View>
      </ScrollView>
      <View>
        <Button
          label={t('pin.useThisSpot')}
          isDisabled={!pin.hasCoordinates}
          onPress={pin.confirmPlace}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    maxHeight: '55%',
    gap: SPACING.sm,
    marginTop: -PIN_PANEL_OVERLAP,
    padding: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surfaceSheet,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.md },
  summary: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
}));

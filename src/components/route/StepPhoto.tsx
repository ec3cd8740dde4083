import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PhotoLayer } from '../../domain/card';
import { RADIUS } from '../../theme/metrics';
import { LIGHT_PALETTE } from '../../theme/palette';
import { LayerThumbnail } from '../photo/LayerThumbnail';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const NARROW_SCREEN_WIDTH = 360;

interface StepPhotoProps {
  layer: PhotoLayer;
  stepNumber: number;
  onPress(): void;
}

export function StepPhoto({ layer, stepNumber, onPress }: StepPhotoProps) {
  const { t } = useTranslation();
  const edge = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 72 : 96;
  return (
    <Touchable aria-label={t('route.editPhoto', { number: stepNumber })} onPress={onPress}>
      <LayerThumbnail
        layer={layer}
        style={{ width: edge, height: edge, borderRadius: RADIUS.field }}
      />
      <View style={[styles.badge, styles.numberBadge]}>
        <AppText variant="captionStrong" color="textInverse" allowFontScaling={false}>
          {stepNumber}
        </AppText>
      </View>
      <View style={[styles.badge, styles.editBadge]}>
        <Icon name="brush" size={13} color="textInverse" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  numberBadge: { top: 5, left: 5, backgroundColor: LIGHT_PALETTE.textPrimary },
  editBadge: { right: 5, bottom: 5, backgroundColor: LIGHT_PALETTE.accent },
});

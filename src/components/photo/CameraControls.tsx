import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface CameraControlsProps {
  canTakePhoto: boolean;
  onTakePhoto(): void;
  onOpenLibrary(): void;
}

export function CameraControls({ canTakePhoto, onTakePhoto, onOpenLibrary }: CameraControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton
        icon="images-outline"
        label={t('camera.chooseFromLibrary')}
        variant="inverse"
        onPress={onOpenLibrary}
      />
      <Touchable
        aria-label={t('camera.shutter')}
        isDisabled={!canTakePhoto}
        onPress={onTakePhoto}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <View style={{ width: MIN_TOUCH_SIZE }} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
  shutterRing: {
    padding: 4,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
    borderColor: palette.brand,
  },
  shutter: {
    width: 60,
    height: 60,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.textInverse,
  },
}));

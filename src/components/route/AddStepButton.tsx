import { useTranslation } from 'react-i18next';

import { MAX_STEP_COUNT } from '../../domain/card';
import { useOpenCard } from '../../hooks/useOpenCard';
import { usePhotoSourceSheet } from '../../hooks/usePhotoSourceSheet';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function AddStepButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id: cardId, layers } = useOpenCard();
  const requestPhotos = usePhotoSourceSheet();
  const remainingCount = MAX_STEP_COUNT - layers.length;
  const color = remainingCount > 0 ? 'accent' : 'textPrimary';
  return (
    <Touchable
      isDisabled={remainingCount === 0}
      onPress={() => requestPhotos({ type: 'newSteps', cardId, limit: remainingCount })}
      style={styles.button}
    >
      <Icon name="add" color={color} />
      <AppText variant="bodyStrong" color={color}>
        {t('route.addStep')} ·{' '}
        {t('route.stepCount', { used: layers.length, limit: MAX_STEP_COUNT })}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.brand,
    borderRadius: RADIUS.tile,
  },
}));

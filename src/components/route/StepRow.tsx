import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import type { PhotoLayer } from '../../domain/card';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStepActions } from '../../hooks/useStepActions';
import { DIRECTION_ICONS } from '../../theme/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { ReorderHandle } from './ReorderHandle';
import { StepActionsSheet } from './StepActionsSheet';
import { StepPhoto } from './StepPhoto';

export function StepRow({ layer, index }: { layer: PhotoLayer; index: number }) {
  const { t } = useTranslation();
  const { openSheet } = useRuntime().overlays;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const actions = useStepActions(layer, index);
  const { direction, instruction } = layer;
  const number = index + 1;
  const showActions = () => openSheet(<StepActionsSheet stepNumber={number} actions={actions} />);

  return (
    <View style={styles.row}>
      <View style={[styles.content, hasLargeText && styles.stackedContent]}>
        <StepPhoto layer={layer} stepNumber={number} onPress={actions.editPhoto} />
        <View style={styles.text}>
          <Chip
            label={direction ? t(`directions.${direction}`) : t('route.direction')}
            icon={direction ? DIRECTION_ICONS[direction] : undefined}
            trailingIcon="chevron-down"
            onPress={actions.chooseDirection}
          />
          <Touchable onPress={actions.editInstruction} style={styles.instruction}>
            <AppText variant="secondary" color={instruction ? 'textPrimary' : 'textSecondary'}>
              {instruction || t('route.addInstruction')}
            </AppText>
          </Touchable>
        </View>
      </View>
      <View>
        <ReorderHandle
          stepNumber={number}
          isDisabled={actions.isOnlyStep}
          onMove={actions.moveBy}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('route.stepActions', { number })}
          variant="plain"
          color="textSecondary"
          onPress={showActions}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    ...getSurfaceStyle(palette, RADIUS.tile),
    flexDirection: 'row',
    marginBottom: SPACING.sm,
    padding: 10,
    paddingRight: 0,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stackedContent: { flexDirection: 'column' },
  text: { flexShrink: 1, flexGrow: 1, alignSelf: 'stretch', alignItems: 'flex-start' },
  instruction: { minHeight: MIN_TOUCH_SIZE, alignSelf: 'stretch', paddingTop: 2 },
}));

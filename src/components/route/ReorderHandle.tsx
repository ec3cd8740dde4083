import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Icon } from '../ui/Icon';

interface ReorderHandleProps {
  stepNumber: number;
  isDisabled: boolean;
  /** Called by the accessibility actions, with -1 for up and 1 for down. */
  onMove(offset: number): void;
}

/** Lifts its row on touch, before the list can start to scroll. */
export function ReorderHandle({ stepNumber, isDisabled, onMove }: ReorderHandleProps) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const isTouched = useSharedValue(false);

  // A busy JS thread can get here after the finger has lifted, and the row would then stay lifted.
  function startDragIfTouched() {
    if (isTouched.get()) startDrag();
  }

  const touch = Gesture.Manual()
    .enabled(!isDisabled)
    .onTouchesDown(() => {
      isTouched.set(true);
      scheduleOnRN(startDragIfTouched);
    })
    .onTouchesUp(() => isTouched.set(false))
    .onTouchesCancelled(() => isTouched.set(false));

  return (
    <GestureDetector gesture={touch}>
      <View
        accessible
        role="button"
        aria-label={t('route.reorder', { number: stepNumber })}
        aria-disabled={isDisabled}
        accessibilityActions={[
          { name: 'moveUp', label: t('canvas.actions.moveUp') },
          { name: 'moveDown', label: t('canvas.actions.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={[styles.handle, isDisabled && { opacity: DISABLED_OPACITY }]}
      >
        <Icon name="reorder-three-outline" size={24} color="textSecondary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

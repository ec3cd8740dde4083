import { useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Only one row shows Delete at a time. */
let openRow: SwipeableMethods | null = null;

function replaceOpenRow(row: SwipeableMethods | null) {
  if (openRow !== row) openRow?.close();
  openRow = row;
}

/** A row surface that reveals Delete on a swipe to the left. Screen readers use a row action. */
export function SwipeToDelete({ onDelete, children }: PropsWithChildren<{ onDelete(): void }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function handleSwipeStart() {
    replaceOpenRow(rowRef.current);
    setIsSwiped(true);
  }

  const renderDeleteButton = (_progress: unknown, _translation: unknown, row: SwipeableMethods) => (
    <View aria-hidden>
      <Touchable
        testID="swipe-delete"
        onPress={() => {
          row.close();
          onDelete();
        }}
        style={styles.deleteButton}
      >
        <Icon name="trash-outline" color="onAccent" />
        <AppText variant="captionStrong" color="onAccent">
          {t('common.delete')}
        </AppText>
      </Touchable>
    </View>
  );

  return (
    <Swipeable
      ref={rowRef}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      containerStyle={styles.container}
    >
      {/* The end of a swipe must not count as a press on the row. */}
      <View style={[styles.content, isSwiped && styles.inert]}>{children}</View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: getSurfaceStyle(palette, RADIUS.row),
  content: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.surface },
  inert: { pointerEvents: 'none' },
  deleteButton: {
    flex: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
    backgroundColor: palette.danger,
  },
}));

import { useRef, useState, type ReactNode } from 'react';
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

interface SwipeToDeleteProps {
  onDelete(): void;
  /** `isSwiped` is true from the start of a swipe until the row has closed. */
  children(isSwiped: boolean): ReactNode;
}

/** A row surface that reveals Delete on a swipe to the left. Screen readers use a row action. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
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
      childrenContainerStyle={styles.content}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: getSurfaceStyle(palette, RADIUS.row),
  content: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.surface },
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

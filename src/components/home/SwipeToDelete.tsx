import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** A row surface that reveals Delete on a swipe to the left. Screen readers use a row action. */
export function SwipeToDelete({ onDelete, children }: PropsWithChildren<{ onDelete(): void }>) {
  const { t } = useTranslation();
  const styles = useStyles();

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
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children}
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

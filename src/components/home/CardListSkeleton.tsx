import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';
import { Skeleton } from '../ui/Skeleton';
import { SKELETON_TITLE_WIDTHS, SkeletonLines } from '../ui/SkeletonLines';
import { ROW_THUMBNAIL_SIZE } from './CardRow';

export function CardListSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton style={styles.thumbnail} />
          <SkeletonLines titleWidth={width} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { gap: SPACING.sm },
  row: {
    ...getSurfaceStyle(palette, RADIUS.row),
    flexDirection: 'row',
    gap: SPACING.md,
    overflow: 'hidden',
  },
  thumbnail: { width: ROW_THUMBNAIL_SIZE, height: ROW_THUMBNAIL_SIZE, borderRadius: 0 },
}));

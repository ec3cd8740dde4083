import { View, type DimensionValue } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Skeleton } from './Skeleton';

/** One entry per row of a loading list. */
export const SKELETON_TITLE_WIDTHS = ['70%', '55%', '62%'] as const;

/** The title and subtitle of a row that is loading. */
export function SkeletonLines({ titleWidth }: { titleWidth: DimensionValue }) {
  return (
    <View style={{ flex: 1, justifyContent: 'center', gap: SPACING.sm }}>
      <Skeleton style={{ width: titleWidth, height: 14 }} />
      <Skeleton style={{ width: '35%', height: 10 }} />
    </View>
  );
}

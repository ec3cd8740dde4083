import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Group } from '../ui/Group';
import { Skeleton } from '../ui/Skeleton';
import { SKELETON_TITLE_WIDTHS, SkeletonLines } from '../ui/SkeletonLines';

export function PlaceListSkeleton() {
  return (
    <Group>
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton style={styles.icon} />
          <SkeletonLines titleWidth={width} />
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  icon: { width: 38, height: 38, borderRadius: 11 },
});

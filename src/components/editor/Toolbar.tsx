import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/metrics';
import { ToolButton, type Tool } from './ToolButton';

const MAX_COLUMN_COUNT = 5;

/** Below this window height, a second row of tools would leave too little for the photo. */
const MIN_HEIGHT_FOR_GRID = 700;

export function Toolbar({ tools }: { tools: Tool[] }) {
  const { height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();

  if (height < MIN_HEIGHT_FOR_GRID || hasLargeText) {
    return (
      <ScrollView
        horizontal
        role="toolbar"
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        {tools.map((tool) => (
          <ToolButton key={tool.name} {...tool} />
        ))}
      </ScrollView>
    );
  }

  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.ceil(tools.length / 2));
  return (
    <View role="toolbar" style={styles.grid}>
      {tools.map((tool) => (
        <View key={tool.name} style={{ width: `${100 / columnCount}%` }}>
          <ToolButton {...tool} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  row: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: 6 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -10,
    paddingTop: SPACING.xs,
  },
});

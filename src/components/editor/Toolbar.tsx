import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/metrics';
import { ToolButton, type Tool } from './ToolButton';

const MAX_COLUMN_COUNT = 5;
const MIN_TOOL_WIDTH = 68;

/** Below this window height, a second row of tools would leave too little for the photo. */
const MIN_HEIGHT_FOR_GRID = 700;

export function Toolbar({ tools }: { tools: Tool[] }) {
  const { width, height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();

  if (height < MIN_HEIGHT_FOR_GRID || hasLargeText) {
    // Half a tool at the edge shows that the row scrolls.
    const minWidth = width / (Math.floor(width / MIN_TOOL_WIDTH) + 0.5);
    return (
      <ScrollView
        horizontal
        role="toolbar"
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        {tools.map((tool) => (
          <View key={tool.name} style={[styles.scrollingTool, { minWidth }]}>
            <ToolButton {...tool} />
          </View>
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
  row: { paddingLeft: SPACING.xs, paddingTop: 6 },
  scrollingTool: { paddingHorizontal: SPACING.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -10,
    paddingTop: SPACING.xs,
  },
});

import { ScrollView } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** An `EmptyState` that fills its parent, and scrolls when it does not fit. */
export function CenteredMessage(props: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scroller: { flex: 1, backgroundColor: palette.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
}));

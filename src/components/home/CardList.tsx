import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { CardListState } from '../../hooks/useCardList';
import { useTabBarClearance } from '../../navigation/tabBarMetrics';
import { SPACING, TRANSITION_DURATION_MS } from '../../theme/metrics';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { useContentPadding } from '../ui/ScrollingContent';
import { CardListSkeleton } from './CardListSkeleton';
import { CardRow } from './CardRow';

const ROW_TRANSITION = LinearTransition.duration(TRANSITION_DURATION_MS);

interface CardListProps {
  list: CardListState;
  header: ReactNode;
  emptyState: EmptyStateProps;
}

export function CardList({ list, header, emptyState }: CardListProps) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding(useTabBarClearance());
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  const placeholders = {
    pending: <CardListSkeleton />,
    success: (
      <View style={styles.growing}>
        <View style={styles.spacer} />
        <EmptyState {...emptyState} />
        <View style={styles.growing} />
      </View>
    ),
    error: (
      <EmptyState
        icon="alert-circle-outline"
        title={t('home.loadFailed')}
        action={{ label: t('common.retry'), onPress: list.reloadCards }}
      />
    ),
  };

  return (
    <Animated.FlatList
      ref={listRef}
      data={list.summaries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <CardRow summary={item} />
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={placeholders[list.status]}
      itemLayoutAnimation={ROW_TRANSITION}
      onEndReached={list.loadNextPage}
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[contentPadding, styles.growing]}
    />
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  // The cap keeps the message above the keyboard during a search.
  spacer: { flexGrow: 1, maxHeight: 96 },
  header: { gap: SPACING.sm, paddingBottom: SPACING.md },
  row: { paddingBottom: SPACING.sm },
});

import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { CARDS_QUERY_KEY } from '../contexts/createRuntime';
import { useRuntime } from '../contexts/RuntimeContext';
import { CARD_PAGE_SIZE, type CardFilter, type CardSummary } from '../storage/cardQueries';

/** Loads the matching cards a page at a time. Saves reload it only while its screen is focused. */
export function useCardList(filter: CardFilter) {
  const { cards } = useRuntime();
  const query = useInfiniteQuery({
    queryKey: [CARDS_QUERY_KEY, 'list', filter],
    queryFn: ({ pageParam }) => cards.listCards(filter, pageParam),
    initialPageParam: null as CardSummary | null,
    getNextPageParam: (page) => page[CARD_PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  return {
    status: query.status,
    summaries: query.data?.pages.flat() ?? [],
    loadNextPage: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    reloadCards: () => void query.refetch(),
  };
}

export type CardListState = ReturnType<typeof useCardList>;

import { useQuery } from '@tanstack/react-query';

import { CARDS_QUERY_KEY } from '../contexts/createRuntime';
import { useRuntime } from '../contexts/RuntimeContext';

export function useRecentPlaces() {
  const { cards } = useRuntime();
  const query = useQuery({
    queryKey: [CARDS_QUERY_KEY, 'recentPlaces'],
    queryFn: cards.listRecentPlaces,
  });
  return query.data ?? [];
}

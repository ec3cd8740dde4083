import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSearchOutcome } from '../components/place/PlaceSearchOutcome';
import { PlaceShortcuts } from '../components/place/PlaceShortcuts';
import { RecentPlaces } from '../components/place/RecentPlaces';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollingContent } from '../components/ui/ScrollingContent';
import { SearchField } from '../components/ui/SearchField';
import type { PinStart } from '../domain/pinStart';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { useRecentPlaces } from '../hooks/useRecentPlaces';
import { useSearchOrigin } from '../hooks/useSearchOrigin';
import type { ScreenProps } from '../navigation/routes';

export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(route.params?.query ?? '');
  const hasLargeText = useHasLargeText();
  const origin = useSearchOrigin();
  const recentPlaces = useRecentPlaces();
  const search = usePlaceSearch(query, origin);
  const showsRecentPlaces = query.trim() === '' && recentPlaces.length > 0;
  const isLoading =
    search.status === 'loading' || (search.status === 'results' && search.isUpdating);

  function adjustPin(start: PinStart) {
    // This screen unmounts meanwhile, so the route keeps the query for the way back.
    navigation.setParams({ query });
    navigation.navigate('PinAdjust', { start });
  }

  const shortcuts = <PlaceShortcuts origin={origin} onChoose={adjustPin} />;
  // With large text the shortcuts are stacked, and would push the results behind the keyboard.
  const areShortcutsFirst = !hasLargeText || query === '';

  return (
    <Screen header={<ScreenHeader title={t('place.searchTitle')} />}>
      <ScrollingContent>
        <SearchField
          label={t('place.searchField')}
          query={query}
          isLoading={isLoading}
          onChange={setQuery}
        />
        {areShortcutsFirst && shortcuts}
        {!(showsRecentPlaces && search.status === 'idle') && (
          <PlaceSearchOutcome search={search} origin={origin} onChoose={adjustPin} />
        )}
        {showsRecentPlaces && (
          <RecentPlaces places={recentPlaces} origin={origin} onChoose={adjustPin} />
        )}
        {!areShortcutsFirst && shortcuts}
      </ScrollingContent>
    </Screen>
  );
}

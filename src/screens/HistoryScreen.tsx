import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../components/home/CardList';
import { HistorySearchBar } from '../components/home/HistorySearchBar';
import { HomeHeader } from '../components/home/HomeHeader';
import { SectionHeading } from '../components/ui/Headings';
import { IconButton } from '../components/ui/IconButton';
import { TabScreen } from '../components/ui/TabScreen';
import { useCardList } from '../hooks/useCardList';

/** More rows than this do not fit on a small phone's screen. */
const MAX_UNSEARCHED_CARD_COUNT = 5;

export function HistoryScreen() {
  const { t } = useTranslation();
  // `null` while the search bar is closed.
  const [query, setQuery] = useState<string | null>(null);
  const list = useCardList({ isFavoritesOnly: false, query: query ?? '' });

  const searchButton = list.summaries.length > MAX_UNSEARCHED_CARD_COUNT && (
    <IconButton
      icon="search-outline"
      label={t('home.search')}
      variant="plain"
      color="accent"
      onPress={() => setQuery('')}
    />
  );
  const header =
    query === null ? (
      <>
        <HomeHeader />
        <SectionHeading title={t('tabs.history')} trailing={searchButton} />
      </>
    ) : (
      <HistorySearchBar query={query} onChange={setQuery} onCancel={() => setQuery(null)} />
    );

  return (
    <TabScreen>
      <CardList
        list={list}
        header={header}
        emptyState={
          query
            ? {
                icon: 'search-outline',
                title: t('home.noMatchesTitle'),
                message: t('home.noMatchesMessage'),
              }
            : { icon: 'images-outline', title: t('home.emptyTitle') }
        }
      />
    </TabScreen>
  );
}

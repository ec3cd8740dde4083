import { useTranslation } from 'react-i18next';

import { CardList } from '../components/home/CardList';
import { PageHeading } from '../components/ui/Headings';
import { TabScreen } from '../components/ui/TabScreen';
import { useCardList } from '../hooks/useCardList';
import { APP_NAME } from '../theme/brand';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const list = useCardList({ isFavoritesOnly: true, query: '' });
  return (
    <TabScreen>
      <CardList
        list={list}
        header={<PageHeading caption={APP_NAME} title={t('tabs.favorites')} />}
        emptyState={{
          icon: 'star-outline',
          title: t('home.emptyFavoritesTitle'),
          message: t('home.emptyFavoritesMessage'),
        }}
      />
    </TabScreen>
  );
}

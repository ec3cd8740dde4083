import { useTranslation } from 'react-i18next';

import { PreferencesGroup } from '../components/settings/PreferencesGroup';
import { PrivacyGroup } from '../components/settings/PrivacyGroup';
import { Group } from '../components/ui/Group';
import { PageHeading, SectionHeading } from '../components/ui/Headings';
import { Icon } from '../components/ui/Icon';
import { Row } from '../components/ui/Row';
import { ScrollingContent } from '../components/ui/ScrollingContent';
import { TabScreen } from '../components/ui/TabScreen';
import { useRuntime } from '../contexts/RuntimeContext';
import { useTabBarClearance } from '../navigation/tabBarMetrics';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { APP_NAME } from '../theme/brand';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().services;
  const { navigate } = useAppNavigation();
  return (
    <TabScreen>
      <ScrollingContent bottomInset={useTabBarClearance()}>
        <PageHeading caption={APP_NAME} title={t('tabs.settings')} />
        <PreferencesGroup />
        <SectionHeading title={t('settings.privacy')} />
        <PrivacyGroup />
        <SectionHeading title={t('settings.about')} />
        <Group>
          <Row
            leading={<Icon name="library-outline" color="accent" />}
            title={t('licenses.title')}
            onPress={() => navigate('Licenses')}
          />
          <Row
            leading={<Icon name="information-circle-outline" color="accent" />}
            title={t('settings.version')}
            value={appVersion}
          />
        </Group>
      </ScrollingContent>
    </TabScreen>
  );
}

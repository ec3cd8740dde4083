import { useTranslation } from 'react-i18next';

import { PrivacySection } from '../components/settings/PrivacySection';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollingContent } from '../components/ui/ScrollingContent';

const SECTIONS = [
  { key: 'photos', icon: 'phone-portrait-outline' },
  { key: 'maps', icon: 'map-outline' },
  { key: 'statistics', icon: 'stats-chart-outline' },
  { key: 'backup', icon: 'cloud-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <ScrollingContent>
        {SECTIONS.map(({ key, icon }) => (
          <PrivacySection
            key={key}
            icon={icon}
            title={t(`privacy.sections.${key}.title`)}
            body={t(`privacy.sections.${key}.body`)}
          />
        ))}
      </ScrollingContent>
    </Screen>
  );
}

import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/ui/AppText';
import { Group } from '../components/ui/Group';
import { SectionHeading } from '../components/ui/Headings';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollingContent } from '../components/ui/ScrollingContent';
import { GAZETTEER_SOURCES } from '../services/gazetteer/sources';

const SECTIONS = [
  { titleKey: 'licenses.places', sources: GAZETTEER_SOURCES },
  {
    titleKey: 'licenses.maps',
    sources: [
      {
        name: '© Mapbox',
        license: 'Mapbox Terms of Service',
        url: 'https://www.mapbox.com/about/maps',
      },
      {
        name: '© OpenStreetMap contributors',
        license: 'ODbL 1.0',
        url: 'https://www.openstreetmap.org/copyright',
      },
    ],
  },
  {
    titleKey: 'licenses.design',
    sources: [
      {
        name: 'Sora',
        license: 'SIL Open Font License 1.1',
        url: 'https://github.com/sora-xor/sora-font',
      },
      { name: 'Ionicons', license: 'MIT', url: 'https://ionic.io/ionicons' },
    ],
  },
] as const;

export function LicensesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('licenses.title')} />}>
      <ScrollingContent>
        {SECTIONS.map(({ titleKey, sources }) => (
          <Fragment key={titleKey}>
            <SectionHeading title={t(titleKey)} />
            <Group>
              {sources.map(({ name, license, url }) => (
                <Row
                  key={name}
                  title={name}
                  subtitle={`${license}\n${url.replace('https://', '')}`}
                />
              ))}
            </Group>
          </Fragment>
        ))}
        <AppText variant="secondary" color="textSecondary">
          {t('licenses.modelLabelled')}
        </AppText>
      </ScrollingContent>
    </Screen>
  );
}

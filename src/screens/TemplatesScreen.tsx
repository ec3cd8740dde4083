import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateGrid } from '../components/home/TemplateGrid';
import { SectionHeading } from '../components/ui/Headings';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollingContent } from '../components/ui/ScrollingContent';
import { TEMPLATE_CATEGORIES } from '../domain/templates';

export function TemplatesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('templates.title')} />}>
      <ScrollingContent>
        {TEMPLATE_CATEGORIES.map((category) => (
          <Fragment key={category}>
            <SectionHeading title={t(`templates.categories.${category}`)} />
            <TemplateGrid category={category} />
          </Fragment>
        ))}
      </ScrollingContent>
    </Screen>
  );
}

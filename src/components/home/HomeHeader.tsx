import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import logo from '../../../assets/icons/logo.png';
import { TEMPLATE_CATEGORIES, type TemplateCategory } from '../../domain/templates';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { APP_NAME } from '../../theme/brand';
import { ChipGroup } from '../ui/ChipGroup';
import { PageHeading, SectionHeading } from '../ui/Headings';
import { TextButton } from '../ui/TextButton';
import { NewCardButtons } from './NewCardButtons';
import { TemplateGrid } from './TemplateGrid';

/** The ways to start a card. */
export function HomeHeader() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [category, setCategory] = useState<TemplateCategory>('station');
  return (
    <>
      <PageHeading
        caption={t('home.tagline')}
        title={APP_NAME}
        leading={<Image source={logo} style={styles.logo} />}
      />
      <NewCardButtons />
      <SectionHeading
        title={t('templates.title')}
        trailing={<TextButton label={t('home.seeAll')} onPress={() => navigate('Templates')} />}
      />
      <ChipGroup
        values={TEMPLATE_CATEGORIES}
        selectedValue={category}
        getLabel={(value) => t(`templates.categories.${value}`)}
        onSelect={setCategory}
      />
      <TemplateGrid category={category} />
    </>
  );
}

const styles = StyleSheet.create({ logo: { width: 46, height: 46 } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';
import { LANGUAGE_NAMES } from '../../i18n/catalogs';
import { SPACING } from '../../theme/metrics';
import { ColorSwatches } from '../ui/ColorSwatches';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { LanguageSheet } from './LanguageSheet';

export function PreferencesGroup() {
  const { t } = useTranslation();
  const { openSheet } = useRuntime().overlays;
  const [language, setLanguage] = useSetting('languageOverride');
  const [defaultColor, setDefaultColor] = useSetting('defaultColor');

  const chooseLanguage = () =>
    openSheet(
      <LanguageSheet
        title={t('settings.language')}
        defaultLabel={t('settings.systemLanguage')}
        selectedLanguage={language}
        onSelect={setLanguage}
      />,
    );

  return (
    <Group>
      <Row
        leading={<Icon name="language-outline" color="accent" />}
        title={t('settings.language')}
        value={language ? LANGUAGE_NAMES[language] : t('settings.systemLanguage')}
        onPress={chooseLanguage}
      />
      <View>
        <Row
          leading={<Icon name="color-palette-outline" color="accent" />}
          title={t('settings.defaultColor')}
        />
        <View style={styles.swatches}>
          <ColorSwatches selectedColor={defaultColor} onSelect={setDefaultColor} />
        </View>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  swatches: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
});

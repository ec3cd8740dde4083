import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

export function PrivacyGroup() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const styles = useStyles();
  return (
    <Group>
      <Row
        leading={<Icon name="shield-checkmark-outline" color="accent" />}
        title={t('settings.stripMetadata')}
        trailing={
          <View style={styles.badge}>
            <AppText
              variant="captionStrong"
              color="success"
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              isCentered
            >
              {t('settings.alwaysOn')}
            </AppText>
          </View>
        }
      />
      <AppText variant="secondary" color="textSecondary" style={styles.summary}>
        {t('settings.privacySummary')}
      </AppText>
      <Row
        leading={<Icon name="document-text-outline" color="accent" />}
        title={t('privacy.title')}
        onPress={() => navigate('Privacy')}
      />
    </Group>
  );
}

const useStyles = createThemedStyles((palette) => ({
  badge: {
    maxWidth: '30%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: palette.successSubtle,
  },
  summary: { padding: SPACING.md + 2 },
}));

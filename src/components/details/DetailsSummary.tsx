import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import { findTemplate } from '../../domain/templates';
import { useOpenCard } from '../../hooks/useOpenCard';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { DetailsSheet } from './DetailsSheet';

/** The open card's title and landmark, which opens the sheet that edits them. */
export function DetailsSummary() {
  const { t } = useTranslation();
  const { openSheet } = useRuntime().overlays;
  const styles = useStyles();
  const card = useOpenCard();
  const template = findTemplate(card.templateId);

  const title = card.title || t('details.addTitle');
  const subtitle =
    card.landmark ||
    card.note ||
    (template ? t(`templates.items.${template.id}.hint`) : t('details.addMore'));

  return (
    <Touchable
      aria-label={`${t('details.edit')}, ${title}, ${subtitle}`}
      onPress={() => openSheet(<DetailsSheet />)}
      style={styles.summary}
    >
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          color={card.title ? 'textPrimary' : 'accent'}
          numberOfLines={1}
        >
          {title}
        </AppText>
        <AppText
          variant="secondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          color="textSecondary"
          numberOfLines={1}
        >
          {subtitle}
        </AppText>
      </View>
      <Icon name="create-outline" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  summary: {
    ...getSurfaceStyle(palette, RADIUS.row),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import { CARD_LAYOUTS } from '../../domain/card';
import { useOpenCard } from '../../hooks/useOpenCard';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { SheetHeader } from '../ui/SheetParts';
import { Touchable } from '../ui/Touchable';
import { CardLanguageRow } from './CardLanguageRow';
import { LayoutMiniature } from './LayoutMiniature';

export function LayoutSheet() {
  const { t } = useTranslation();
  const { drafts, overlays } = useRuntime();
  const styles = useStyles();
  const card = useOpenCard();

  return (
    <>
      <SheetHeader title={t('layout.title')} onDone={overlays.closeSheet} />
      <View role="radiogroup" style={styles.options}>
        {CARD_LAYOUTS.map((layout) => {
          const isSelected = layout === card.layout;
          return (
            <Touchable
              key={layout}
              role="radio"
              aria-checked={isSelected}
              isRepeatable
              onPress={() => drafts.editCard((current) => ({ ...current, layout }))}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={styles.miniature}>
                <LayoutMiniature layout={layout} layer={card.layers[0]} />
              </View>
              <View style={styles.label}>
                {isSelected && <Icon name="checkmark-circle" size={18} color="accent" />}
                <AppText variant="secondaryStrong" color={isSelected ? 'accent' : 'textPrimary'}>
                  {t(`layout.${layout}`)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Group>
        <CardLanguageRow />
      </Group>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  options: { flexDirection: 'row', gap: SPACING.md },
  option: {
    ...getSurfaceStyle(palette, RADIUS.tile),
    flex: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  selectedOption: { borderColor: palette.accent, backgroundColor: palette.accentSubtle },
  miniature: { height: 140, alignItems: 'center', justifyContent: 'center' },
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
}));

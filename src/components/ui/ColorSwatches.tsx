import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ANNOTATION_COLORS } from '../../domain/annotationColors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { Touchable } from './Touchable';

const COLOR_NAMES = Object.keys(ANNOTATION_COLORS) as (keyof typeof ANNOTATION_COLORS)[];

interface ColorSwatchesProps {
  selectedColor: string;
  onSelect(color: string): void;
}

export function ColorSwatches({ selectedColor, onSelect }: ColorSwatchesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {COLOR_NAMES.map((name) => {
        const color = ANNOTATION_COLORS[name];
        const isSelected = color === selectedColor;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onSelect(color)}
            style={styles.touchArea}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scroller: { flexGrow: 0 },
  row: { flexGrow: 1, justifyContent: 'space-between' },
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.pill, borderColor: 'transparent' },
  selectedRing: { borderColor: palette.textPrimary },
  // The outline keeps the black swatch visible on a dark surface.
  swatch: {
    width: 29,
    height: 29,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.22)',
  },
}));

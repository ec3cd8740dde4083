import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { THICKNESSES, type Thickness } from '../../domain/annotations/thickness';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { Touchable } from '../ui/Touchable';

const SAMPLE_HEIGHTS: Record<Thickness, number> = { thin: 3, medium: 6, thick: 10 };

interface ThicknessOptionsProps {
  selectedThickness: Thickness;
  onSelect(thickness: Thickness): void;
}

export function ThicknessOptions({ selectedThickness, onSelect }: ThicknessOptionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.row}>
      {THICKNESSES.map((thickness) => (
        <Touchable
          key={thickness}
          role="radio"
          aria-label={t(`editor.thickness.${thickness}`)}
          aria-checked={thickness === selectedThickness}
          isRepeatable
          onPress={() => onSelect(thickness)}
          style={[styles.option, thickness === selectedThickness && styles.selectedOption]}
        >
          <View style={[styles.sample, { height: SAMPLE_HEIGHTS[thickness] }]} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row' },
  option: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: palette.accent, backgroundColor: palette.accentSubtle },
  sample: { width: 34, borderRadius: RADIUS.pill, backgroundColor: palette.textPrimary },
}));

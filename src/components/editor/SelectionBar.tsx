import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { getThickness, setThickness } from '../../domain/annotations/thickness';
import type { Annotation, PhotoLayer } from '../../domain/card';
import { MAX_FONT_SCALE, RADIUS, SPACING, TRANSITION_DURATION_MS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { ColorSwatches } from '../ui/ColorSwatches';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { ThicknessOptions } from './ThicknessOptions';

interface SelectionBarProps {
  annotation: Annotation;
  layer: PhotoLayer;
  onChange(annotation: Annotation): void;
  onEditText(): void;
  onDelete(): void;
}

export function SelectionBar({
  annotation,
  layer,
  onChange,
  onEditText,
  onDelete,
}: SelectionBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isThicknessShown, setIsThicknessShown] = useState(false);

  if (annotation.type === 'mosaic') {
    return (
      <Touchable onPress={onDelete} style={[styles.bar, styles.deleteOnlyBar]}>
        <Icon name="trash-outline" size={20} color="danger" />
        <AppText
          variant="secondaryStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          color="danger"
        >
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={styles.bar}>
      <View style={styles.options}>
        {isThicknessShown ? (
          <ThicknessOptions
            selectedThickness={getThickness(annotation, layer)}
            onSelect={(thickness) => onChange(setThickness(annotation, layer, thickness))}
          />
        ) : (
          <ColorSwatches
            selectedColor={annotation.color}
            onSelect={(color) => onChange({ ...annotation, color })}
          />
        )}
      </View>
      <View style={styles.divider} />
      {annotation.type === 'text' ? (
        <IconButton
          icon="create-outline"
          label={t('canvas.actions.editText')}
          variant="plain"
          onPress={onEditText}
        />
      ) : (
        <IconButton
          icon={isThicknessShown ? 'color-palette-outline' : 'options-outline'}
          label={t('editor.thickness.title')}
          aria-expanded={isThicknessShown}
          variant="plain"
          isRepeatable
          onPress={() => setIsThicknessShown(!isThicknessShown)}
        />
      )}
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        variant="plain"
        color="danger"
        onPress={onDelete}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
  },
  deleteOnlyBar: { alignSelf: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  options: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.pill },
  divider: { width: 1, height: 24, marginLeft: SPACING.xs, backgroundColor: palette.border },
}));

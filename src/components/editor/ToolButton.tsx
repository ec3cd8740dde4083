import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Touchable } from '../ui/Touchable';

export interface Tool {
  name:
    | 'arrow'
    | 'circle'
    | 'text'
    | 'mosaic'
    | 'faces'
    | 'readText'
    | 'crop'
    | 'map'
    | 'dateTime'
    | 'layout';
  icon: IconName;
  /** `set` when the card has this tool's value; `suggested` when its template asks for one. */
  badge?: 'set' | 'suggested';
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function ToolButton({ name, icon, badge, isLoading = false, isDisabled, onPress }: Tool) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`editor.tools.${name}`);
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={badge === 'set' ? t('editor.toolIsSet') : undefined}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.tile}>
        {isLoading ? (
          <Spinner />
        ) : (
          <View style={name === 'arrow' && styles.diagonal}>
            <Icon name={icon} />
          </View>
        )}
        {badge && (
          <View style={styles.badge}>
            {badge === 'set' ? (
              <Icon name="checkmark-circle" size={19} color="success" />
            ) : (
              <Icon name="add-circle" size={19} color="accent" />
            )}
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        color="textSecondary"
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: { alignItems: 'center', gap: SPACING.xs },
  tile: {
    ...getSurfaceStyle(palette, RADIUS.row),
    width: 52,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  diagonal: { transform: [{ rotate: '45deg' }] },
  badge: {
    position: 'absolute',
    top: -6,
    right: -7,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.background,
  },
  label: { fontSize: 11 },
}));

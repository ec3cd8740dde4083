import { MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { ColorName } from '../../theme/palette';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  onPress,
  color = 'accent',
}: Pick<ButtonAction, 'label' | 'onPress'> & { color?: ColorName }) {
  return (
    <Touchable
      onPress={onPress}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
        maxWidth: '50%',
        alignItems: 'flex-end',
        justifyContent: 'center',
      }}
    >
      <AppText variant="secondaryStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.bar} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

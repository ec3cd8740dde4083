import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { DISABLED_OPACITY } from '../../theme/metrics';

const PRESSED_OPACITY = 0.65;

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'disabled'> {
  onPress(): void;
  isDisabled?: boolean;
  /** Accepts quick repeated taps, as Undo does. Any other control acts once on a double tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. */
export function Touchable({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  style,
  ...pressableProps
}: TouchableProps) {
  const acceptTap = useDoubleTapGuard(isRepeatable);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={(event) => acceptTap(event) && onPress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}

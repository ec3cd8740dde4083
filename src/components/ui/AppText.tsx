import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/metrics';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={
        textProps.role === 'heading' ? MAX_FONT_SCALE.heading : MAX_FONT_SCALE.body
      }
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

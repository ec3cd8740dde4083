import { Text, type TextProps, type TextStyle } from 'react-native';

import { containsCjk } from '../../domain/text';
import { FONT_FAMILIES } from '../../theme/fonts';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/metrics';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isCentered?: boolean;
}

/** Sora has no CJK glyphs and its fallback is never bold, so bold CJK text takes the system font. */
function getVariantStyle(variant: keyof typeof TEXT_STYLES, text: string): TextStyle {
  const { fontFamily, ...metrics } = TEXT_STYLES[variant];
  const needsSystemBold = fontFamily !== FONT_FAMILIES.regular && containsCjk(text);
  return needsSystemBold ? { ...metrics, fontWeight: 'bold' } : { ...metrics, fontFamily };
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
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={
        textProps.role === 'heading' ? MAX_FONT_SCALE.heading : MAX_FONT_SCALE.body
      }
      {...textProps}
      style={[
        getVariantStyle(variant, String(textProps.children)),
        { color: palette[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

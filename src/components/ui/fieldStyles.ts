import { FONT_FAMILIES } from '../../theme/fonts';
import { RADIUS } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';

export const useFieldStyles = createThemedStyles((palette) => ({
  frame: { ...getSurfaceStyle(palette, RADIUS.field), minHeight: 50 },
  focusedFrame: { borderColor: palette.accent },
  // The frame's border shows the focus, so the input has no outline of its own.
  input: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: palette.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

import { FONT_FAMILIES } from './fonts';

export { MIN_TOUCH_SIZE } from '../domain/annotations/handles';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADIUS = { field: 12, row: 14, tile: 18, sheet: 28, pill: 999 } as const;
export const DISABLED_OPACITY = 0.45;
export const FLOATING_SHADOW = '0 6px 16px rgba(20, 17, 15, 0.18)';
export const TRANSITION_DURATION_MS = 180;

/** The largest system text scale that applies. As in the systems' own apps, body text grows most. */
export const MAX_FONT_SCALE = { body: 2, heading: 1.5, bar: 1.3 } as const;

export const TEXT_STYLES = {
  pageTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 35, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 27 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

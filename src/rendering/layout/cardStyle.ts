import { LIGHT_PALETTE } from '../../theme/palette';

/** Recipients see the same card whichever theme the sender uses. */
export const COLORS = LIGHT_PALETTE;

export const CARD_WIDTH = 1080;
export const CARD_MARGIN = 56;
export const CONTENT_WIDTH = CARD_WIDTH - 2 * CARD_MARGIN;
export const PHOTO_RADIUS = 24;

/**
 * Text that would exceed `maxHeight` is set smaller. These limits bound the card's height, and with
 * it the module size that the QR code needs, so that the largest code still fits `CARD_WIDTH`.
 */
export const TEXT_STYLES = {
  title: {
    font: 'bold',
    fontSize: 68,
    lineHeight: 1.18,
    letterSpacing: -0.025,
    color: COLORS.textPrimary,
    maxHeight: 244,
  },
  chip: { font: 'semiBold', fontSize: 37, color: COLORS.accent, maxHeight: 60 },
  heading: {
    font: 'semiBold',
    fontSize: 41,
    letterSpacing: -0.01,
    color: COLORS.textPrimary,
    maxHeight: 200,
  },
  note: {
    font: 'regular',
    fontSize: 33,
    lineHeight: 1.42,
    color: COLORS.textSecondary,
    maxHeight: 800,
  },
  stepNumber: { font: 'bold', fontSize: 36, color: COLORS.textInverse, maxHeight: 60 },
  direction: { font: 'bold', fontSize: 36, lineHeight: 1.15, color: COLORS.accent, maxHeight: 84 },
  instruction: {
    font: 'regular',
    fontSize: 34,
    lineHeight: 1.38,
    color: COLORS.textPrimary,
    maxHeight: 500,
  },
  placeDetail: { font: 'regular', fontSize: 29, color: COLORS.textSecondary, maxHeight: 230 },
  // One line, so that a minus sign is never mistaken for a hyphen.
  link: { font: 'regular', fontSize: 29, color: COLORS.accent, maxHeight: 40 },
  scanHint: {
    font: 'semiBold',
    fontSize: 23,
    lineHeight: 1.15,
    color: COLORS.textSecondary,
    isCentered: true,
    maxHeight: 54,
  },
} as const;

import { Skia, type SkPicture } from '@shopify/react-native-skia';

import { addLabelPadding, LABEL_METRICS } from '../../domain/annotations/labelSize';
import type { Size } from '../../domain/geometry';
import type { LanguageCode } from '../../domain/language';
import type { Typography } from '../typography';
import { recordPicture } from './recordPicture';

export interface TextContext {
  typography: Typography;
  language: LanguageCode;
}

/** Laid-out text. A picture is immutable, so the UI thread can draw it, unlike a paragraph. */
export interface LabelText {
  /** The text at `LABEL_FONT_SIZE`, centred on the origin. */
  picture: SkPicture;
  /** The label with its padding, in multiples of the font size. */
  size: Size;
}

export const LABEL_FONT_SIZE = 64;

const LIGHT_TEXT_COLOR = '#FFFFFF';
const DARK_TEXT_COLOR = '#1A1714';
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getLuminance(color: string): number {
  const channels = Skia.Color(color);
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const value = channels[index] ?? 0;
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

/** Returns the text colour with the higher WCAG contrast ratio on `backgroundColor`. */
export function getLabelTextColor(backgroundColor: string): string {
  const background = getLuminance(backgroundColor) + 0.05;
  const lightContrast = (getLuminance(LIGHT_TEXT_COLOR) + 0.05) / background;
  const darkContrast = background / (getLuminance(DARK_TEXT_COLOR) + 0.05);
  return lightContrast >= darkContrast ? LIGHT_TEXT_COLOR : DARK_TEXT_COLOR;
}

/** The caller owns the returned picture. */
export function layoutLabelText(
  text: string,
  backgroundColor: string,
  { typography, language }: TextContext,
): LabelText {
  const maxWidth = LABEL_METRICS.maxLineWidth * LABEL_FONT_SIZE;
  const paragraph = typography.createParagraph(
    text,
    {
      font: 'bold',
      fontSize: LABEL_FONT_SIZE,
      color: getLabelTextColor(backgroundColor),
      language,
      lineHeight: LABEL_METRICS.lineHeight,
      isCentered: true,
    },
    maxWidth,
  );
  const height = paragraph.getHeight();
  const size = addLabelPadding({
    width: paragraph.getLongestLine() / LABEL_FONT_SIZE,
    height: height / LABEL_FONT_SIZE,
  });
  const picture = recordPicture((canvas) => paragraph.paint(canvas, -maxWidth / 2, -height / 2));
  paragraph.dispose();
  return { picture, size };
}

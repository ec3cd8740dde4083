import { Skia, TextAlign, type SkParagraph } from '@shopify/react-native-skia';

import type { LanguageCode } from '../domain/language';
import type { FontSource } from '../services/fonts';
import { FONT_FAMILIES } from '../theme/fonts';

export interface ParagraphStyle {
  font: keyof typeof FONT_FAMILIES;
  fontSize: number;
  color: string;
  /** Selects the Han variants. */
  language: LanguageCode;
  /** A multiple of `fontSize`. */
  lineHeight?: number;
  isCentered?: boolean;
}

export interface Typography {
  /** Lays out `text` within `maxWidth` pixels. The caller disposes the paragraph. */
  createParagraph(text: string, style: ParagraphStyle, maxWidth: number): SkParagraph;
}

const DEFAULT_LINE_HEIGHT = 1.3;

/** The weight of each bundled font, which fallback fonts then match. */
const FONT_WEIGHTS = { regular: 400, semiBold: 600, bold: 700, icons: 400 };

export async function loadTypography(fonts: FontSource): Promise<Typography> {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const { family, bytes } of await fonts.loadFonts()) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
    if (!typeface) throw new Error(`The font file for family "${family}" is invalid.`);
    provider.registerFont(typeface, family);
  }

  return {
    createParagraph(text, style, maxWidth) {
      const textAlign = style.isCentered ? TextAlign.Center : TextAlign.Left;
      const builder = Skia.ParagraphBuilder.Make({ textAlign }, provider);
      builder.pushStyle({
        color: Skia.Color(style.color),
        fontFamilies: [FONT_FAMILIES[style.font], ...fonts.getFallbackFamilies(style.language)],
        fontSize: style.fontSize,
        fontStyle: { weight: FONT_WEIGHTS[style.font] },
        heightMultiplier: style.lineHeight ?? DEFAULT_LINE_HEIGHT,
        halfLeading: true,
        locale: style.language,
      });
      builder.addText(text);
      const paragraph = builder.build();
      paragraph.layout(maxWidth);
      return paragraph;
    },
  };
}

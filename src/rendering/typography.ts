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
  /** A multiple of `fontSize`; negative values tighten large text. */
  letterSpacing?: number;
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
    const data = Skia.Data.fromBytes(bytes);
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    data.dispose();
    if (!typeface) throw new Error(`The font file for family "${family}" is invalid.`);
    provider.registerFont(typeface, family);
  }

  // Builders are reused: a native builder has no `dispose`, and each one has its own font caches.
  const leftBuilder = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Left }, provider);
  const centerBuilder = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, provider);

  return {
    createParagraph(text, style, maxWidth) {
      const builder = style.isCentered ? centerBuilder : leftBuilder;
      builder.reset();
      // Native Skia throws on a style key whose value is `undefined`.
      builder.pushStyle({
        color: Skia.Color(style.color),
        fontFamilies: [FONT_FAMILIES[style.font], ...fonts.getFallbackFamilies(style.language)],
        fontSize: style.fontSize,
        fontStyle: { weight: FONT_WEIGHTS[style.font] },
        heightMultiplier: style.lineHeight ?? DEFAULT_LINE_HEIGHT,
        halfLeading: true,
        letterSpacing: (style.letterSpacing ?? 0) * style.fontSize,
        locale: style.language,
      });
      builder.addText(text);
      const paragraph = builder.build();
      paragraph.layout(maxWidth);
      return paragraph;
    },
  };
}

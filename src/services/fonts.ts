import type { LanguageCode } from '../domain/language';

export interface FontFile {
  family: string;
  bytes: Uint8Array;
}

/** The fonts that Skia draws with. */
export interface FontSource {
  /** Loads `BUNDLED_FONTS`, and any fallback fonts that the system does not provide. */
  loadFonts(): Promise<FontFile[]>;
  /** Returns the families for characters that Sora lacks, with `language`'s Han variants first. */
  getFallbackFamilies(language: LanguageCode): string[];
}

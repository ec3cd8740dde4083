import type { Direction } from '../domain/card';
import type { LanguageCode } from '../domain/language';

/** The translated text that the renderer adds to a card's own fields. */
export interface CardLabels {
  language: LanguageCode;
  /** `null` when the card shows no date. */
  date: string | null;
  /** `null` when the card shows no time. */
  time: string | null;
  directions: Record<Direction, string>;
  /** For example "Scan to open the map". */
  scanHint: string;
}

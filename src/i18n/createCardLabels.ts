import type { Card } from '../domain/card';
import type { DeviceLocale, LanguageCode } from '../domain/language';
import type { CardLabels } from '../rendering/cardLabels';
import { createFormatLocale, formatDate, formatTime } from './formats';
import { getTranslator } from './translator';

/** Translates the card's date and labels into its own language, or else `interfaceLanguage`. */
export function createCardLabels(
  { languageCode, dateTime, dateMode }: Pick<Card, 'languageCode' | 'dateTime' | 'dateMode'>,
  interfaceLanguage: LanguageCode,
  deviceLocale: DeviceLocale,
): CardLabels {
  const language = languageCode ?? interfaceLanguage;
  const locale = createFormatLocale(language, deviceLocale);
  const t = getTranslator(language);
  const showsDate = dateMode === 'date' || dateMode === 'both';
  const showsTime = dateMode === 'time' || dateMode === 'both';
  return {
    language,
    date: dateTime && showsDate ? formatDate(dateTime, locale) : null,
    time: dateTime && showsTime ? formatTime(dateTime, locale) : null,
    directions: t('directions', { returnObjects: true }),
    scanHint: t('card.scanHint'),
  };
}

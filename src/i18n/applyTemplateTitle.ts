import type { Card } from '../domain/card';
import type { LanguageCode } from '../domain/language';
import { findTemplate } from '../domain/templates';
import { countCodePoints, TEXT_LIMITS } from '../domain/text';
import { getTranslator } from './translator';

/** Fills the template's title pattern with the place name, unless the user has edited the title. */
export function applyTemplateTitle(card: Card, interfaceLanguage: LanguageCode): Card {
  const template = findTemplate(card.templateId);
  if (!template || card.isTitleEdited) return card;

  const t = getTranslator(card.languageCode ?? interfaceLanguage);
  const place = card.place?.name;
  if (!place) return { ...card, title: t(`templates.items.${template.id}.title`) };

  const title = t(`templates.items.${template.id}.titleWithPlace`, { place });
  return { ...card, title: countCodePoints(title) <= TEXT_LIMITS.title ? title : place };
}

import { FULL_CROP, type Card, type CardKind, type PhotoLayer } from './card';
import { findTemplate } from './templates';

/** An imported photo in a card's directory. */
export type StoredPhoto = Pick<PhotoLayer, 'sourceUri' | 'width' | 'height'>;

export function createLayer(id: string, photo: StoredPhoto, kind: CardKind): PhotoLayer {
  const direction = kind === 'route' ? 'straight' : null;
  return { id, ...photo, crop: FULL_CROP, direction, instruction: '', annotations: [] };
}

export function createCard(
  fields: Pick<Card, 'id' | 'kind' | 'templateId' | 'layers' | 'createdAt'>,
): Card {
  const template = findTemplate(fields.templateId);
  return {
    ...fields,
    title: '',
    isTitleEdited: false,
    landmark: '',
    note: '',
    dateTime: null,
    dateMode: template?.defaultDateMode ?? 'none',
    layout: template?.defaultLayout ?? 'card',
    languageCode: null,
    isFavorite: false,
    status: 'draft',
    updatedAt: fields.createdAt,
    place: null,
  };
}

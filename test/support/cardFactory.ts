import {
  FULL_CROP,
  type Annotation,
  type Card,
  type PhotoLayer,
  type Place,
} from '../../src/domain/card';
import { buildMapsLink } from '../../src/domain/mapsLink';

let nextId = 0;

export function createTestId() {
  nextId += 1;
  return `id-${nextId}`;
}

export function buildAnnotation(overrides: Partial<Annotation> = {}): Annotation {
  return {
    id: createTestId(),
    type: 'arrow',
    x: 0.45,
    y: 0.3,
    w: 0.1,
    h: 0.3,
    rotation: 0,
    color: '#E5322D',
    text: null,
    strokeWidth: 16,
    source: 'manual',
    ...overrides,
  };
}

export function buildLayer(overrides: Partial<PhotoLayer> = {}): PhotoLayer {
  return {
    id: createTestId(),
    sourceUri: 'photo.jpg',
    width: 1600,
    height: 1200,
    crop: FULL_CROP,
    direction: null,
    instruction: '',
    annotations: [],
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  const place = {
    id: createTestId(),
    name: 'Central Station',
    address: '1 Station Rd',
    lat: 35.681236,
    lon: 139.767125,
    mapImageUri: null,
    providerRef: '',
    ...overrides,
  };
  return { mapsLink: buildMapsLink(place, place.name), ...place };
}

export function buildCard(overrides: Partial<Card> = {}): Card {
  return {
    id: createTestId(),
    kind: 'meeting',
    title: '',
    isTitleEdited: false,
    landmark: '',
    note: '',
    templateId: null,
    dateTime: null,
    dateMode: 'none',
    layout: 'card',
    languageCode: null,
    isFavorite: false,
    status: 'draft',
    createdAt: '2027-01-10T09:00:00.000Z',
    updatedAt: '2027-01-10T09:00:00.000Z',
    layers: [buildLayer()],
    place: null,
    ...overrides,
  };
}

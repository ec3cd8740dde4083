import type { Card, PhotoLayer, Place } from '../../src/domain/card';
import { LANGUAGE_CODES, type LanguageCode } from '../../src/domain/language';
import { buildCard, buildPlace } from '../../test/support/cardFactory';
import { buildLongestCard, PHOTO_SHAPES } from '../../test/support/extremeCards';
import {
  buildArrivalsLayer,
  buildCarParkLayer,
  buildEntranceLayer,
  buildSceneLayer,
  buildStationLayer,
  buildStreetLayer,
  defineArrow,
  defineCircle,
} from './sampleLayers';
import { SAMPLE_TEXTS } from './sampleTexts';

const PANORAMA_CROP = { x: 0, y: 0.48, w: 1, h: 0.38 };
const NO_TEXT = { title: '', landmark: '', note: '', dateMode: 'none' } as const;

function buildMeeting(languageCode: LanguageCode, place: Partial<Place> = {}): Card {
  const { title, label, landmark, note, placeName, address } = SAMPLE_TEXTS[languageCode];
  return buildCard({
    title,
    landmark,
    note,
    languageCode,
    dateTime: '2027-01-16T18:30',
    dateMode: 'both',
    layers: [buildStationLayer(label)],
    place: buildPlace({ name: placeName, address, mapImageUri: 'map.png', ...place }),
  });
}

function buildRoute(languageCode: LanguageCode): Card {
  const [first, second] = SAMPLE_TEXTS[languageCode].instructions;
  const arrow = defineArrow([830, 1170], [800, 780]);
  const layers: Card['layers'] = [
    buildSceneLayer('station-gate', [arrow], { direction: 'straight', instruction: first }),
    buildStreetLayer({ direction: 'right', instruction: second }),
  ];
  return { ...buildMeeting(languageCode), kind: 'route', layers };
}

function buildLongestSample(kind: Card['kind'], pattern: string, photo: PhotoLayer): Card {
  const card = buildLongestCard(kind, pattern, PHOTO_SHAPES.portrait);
  const layers = card.layers.map(({ direction, instruction }) => ({
    ...photo,
    direction,
    instruction,
  }));
  return { ...card, layers: layers as Card['layers'] };
}

const meeting = buildMeeting('en');
const withPhoto = (layer: PhotoLayer): Card => ({ ...meeting, layers: [layer] });

const twoSteps = buildRoute('en').layers;
const lastStep = { direction: 'arrive', instruction: 'Ring the brass bell, number 24.' } as const;
const route: Card = {
  ...meeting,
  kind: 'route',
  title: 'Way to the guesthouse',
  landmark: '',
  note: '',
  layers: [
    ...twoSteps,
    buildCarParkLayer({ direction: 'left', instruction: 'Keep left of pillar C12.' }),
    buildEntranceLayer(lastStep),
  ],
};

/** Cards by output file name. */
export const SAMPLE_CARDS: Record<string, Card> = {
  'meeting-empty': { ...meeting, ...NO_TEXT, place: null },
  'meeting-title-only': { ...meeting, ...NO_TEXT, title: meeting.title, place: null },
  'meeting-time-and-note': { ...meeting, title: '', landmark: '', dateMode: 'time', place: null },
  'meeting-unnamed-place': { ...buildMeeting('en', { name: '', address: '' }), ...NO_TEXT },
  'meeting-no-map': buildMeeting('en', { mapImageUri: null }),
  'meeting-longest': buildLongestSample('meeting', 'Hauptbahnhof', buildArrivalsLayer()),
  'meeting-many-lines': { ...meeting, note: 'A\nB\n'.repeat(125) },
  'meeting-mixed-scripts': {
    ...withPhoto(buildStationLayer('東口 출구 出口 📍')),
    title: '東口 출구 出口 📍',
  },
  'meeting-portrait': withPhoto(buildEntranceLayer()),
  'meeting-panorama': withPhoto(buildStreetLayer({ crop: PANORAMA_CROP })),
  'meeting-tall': withPhoto(buildEntranceLayer({ crop: { x: 0.2, y: 0, w: 0.66, h: 1 } })),
  'meeting-tiny': withPhoto(
    buildSceneLayer('entrance', [defineCircle([905, 853], 44, 66)], {
      crop: { x: 0.719, y: 0.507, w: 80 / 1203, h: 80 / 1604 },
    }),
  ),
  'meeting-photo-only': { ...meeting, layout: 'photoOnly' },
  'route-1-step': { ...route, layers: [twoSteps[0]] },
  'route-4-steps': route,
  'route-mixed': {
    ...route,
    landmark: 'Green door with a lantern',
    note: 'Door code 1984\nBreakfast from 7:30',
    place: buildPlace(),
    layers: [
      buildArrivalsLayer({ instruction: 'Leave by door 5 and find the pick-up sign.' }),
      buildStreetLayer({ ...twoSteps[1], crop: PANORAMA_CROP }),
      buildCarParkLayer(),
      buildEntranceLayer({ direction: 'arrive' }),
    ],
  },
  'route-empty': {
    ...route,
    ...NO_TEXT,
    place: null,
    layers: [buildArrivalsLayer(), buildStreetLayer()],
  },
  'route-longest': buildLongestSample('route', '東京駅の丸の内中央口、', buildEntranceLayer()),
  'route-photo-only': { ...route, layout: 'photoOnly' },
  ...Object.fromEntries(
    LANGUAGE_CODES.flatMap((language) => [
      [`language-${language}-meeting`, buildMeeting(language)],
      [`language-${language}-route`, buildRoute(language)],
    ]),
  ),
};

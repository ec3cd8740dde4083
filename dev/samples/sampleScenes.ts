import type { Rect } from '../../src/domain/geometry';
import type { RecognizedLine } from '../../src/domain/recognizedText';

export type SampleName = 'station-gate' | 'entrance' | 'car-park' | 'street-corner' | 'arrivals';

export interface SampleScene {
  /** The image is `<name>.jpg` in this directory. */
  name: SampleName;
  title: string;
  /** Each size is unique and no camera produces it, so a size identifies a sample. */
  width: number;
  height: number;
  /** Unpadded face boxes, in pixels. */
  faces: Rect[];
  lines: RecognizedLine[];
}

/** Model-labelled from the geometry in `sources/`. Update a box when its shape moves. */
export const SAMPLE_SCENES: SampleScene[] = [
  {
    name: 'station-gate',
    title: 'Station gate',
    width: 1604,
    height: 1203,
    faces: [
      { x: 1183, y: 550, width: 48, height: 53 },
      { x: 250, y: 565, width: 56, height: 61 },
    ],
    lines: [
      { text: 'Gate B', script: 'Latin', frame: { x: 737, y: 267, width: 260, height: 62 } },
      { text: 'East Exit', script: 'Latin', frame: { x: 345, y: 301, width: 170, height: 33 } },
      { text: 'Tickets', script: 'Latin', frame: { x: 1093, y: 299, width: 160, height: 35 } },
    ],
  },
  {
    name: 'entrance',
    title: 'Guesthouse entrance',
    width: 1203,
    height: 1604,
    faces: [],
    lines: [
      {
        text: 'Olive Guesthouse',
        script: 'Latin',
        frame: { x: 313, y: 261, width: 575, height: 50 },
      },
      { text: '24', script: 'Latin', frame: { x: 905, y: 687, width: 82, height: 51 } },
      { text: 'Café', script: 'Latin', frame: { x: 92, y: 1063, width: 103, height: 38 } },
      { text: 'open', script: 'Latin', frame: { x: 98, y: 1121, width: 90, height: 28 } },
    ],
  },
  {
    name: 'car-park',
    title: 'Car park',
    width: 1608,
    height: 1206,
    faces: [],
    lines: [
      { text: 'Level 3', script: 'Latin', frame: { x: 113, y: 369, width: 143, height: 33 } },
      { text: 'C12', script: 'Latin', frame: { x: 107, y: 481, width: 153, height: 68 } },
      { text: 'MK 4827', script: 'Latin', frame: { x: 967, y: 781, width: 139, height: 26 } },
      { text: 'Lift and exit', script: 'Latin', frame: { x: 835, y: 309, width: 249, height: 33 } },
    ],
  },
  {
    name: 'street-corner',
    title: 'Street corner',
    width: 1612,
    height: 1209,
    faces: [{ x: 165, y: 666, width: 44, height: 48 }],
    lines: [
      { text: 'Corner Bakery', script: 'Latin', frame: { x: 40, y: 520, width: 355, height: 48 } },
      { text: 'Maple Street', script: 'Latin', frame: { x: 468, y: 387, width: 274, height: 41 } },
      { text: 'Station', script: 'Latin', frame: { x: 467, y: 474, width: 125, height: 27 } },
    ],
  },
  {
    name: 'arrivals',
    title: 'Airport arrivals',
    width: 1616,
    height: 1212,
    faces: [],
    lines: [
      { text: 'Arrivals', script: 'Latin', frame: { x: 610, y: 286, width: 349, height: 70 } },
      { text: '到着', script: 'Japanese', frame: { x: 613, y: 384, width: 89, height: 45 } },
      { text: '도착', script: 'Korean', frame: { x: 741, y: 385, width: 83, height: 44 } },
      { text: '到达', script: 'Chinese', frame: { x: 862, y: 384, width: 90, height: 45 } },
      { text: 'Door 5', script: 'Latin', frame: { x: 1050, y: 339, width: 153, height: 35 } },
      { text: 'Pick-up', script: 'Latin', frame: { x: 85, y: 553, width: 168, height: 42 } },
    ],
  },
];

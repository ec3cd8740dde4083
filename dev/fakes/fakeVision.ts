import type { Rect } from '../../src/domain/geometry';
import { readImageHeader } from '../../src/domain/imageFile';
import type { FileStore } from '../../src/services/fileStore';
import type { PhotoRegion, Vision } from '../../src/services/vision';
import { SAMPLE_SCENES } from '../samples/sampleScenes';
import type { FakeDevice } from './fakeDevice';

function isCenterInside(box: Rect, region: Rect): boolean {
  const x = box.x + box.width / 2 - region.x;
  const y = box.y + box.height / 2 - region.y;
  return x >= 0 && x <= region.width && y >= 0 && y <= region.height;
}

/** Returns the recorded faces and text of a sample image, and nothing for any other photo. */
export function createFakeVision(device: FakeDevice, files: FileStore): Vision {
  async function findScene({ path }: PhotoRegion) {
    await device.simulateOperation('visionFails');
    const header = readImageHeader(await files.readFile(path));
    return SAMPLE_SCENES.find(
      ({ width, height }) => width === header?.width && height === header.height,
    );
  }

  return {
    async detectFaces(region) {
      const faces = (await findScene(region))?.faces ?? [];
      return faces.filter((face) => isCenterInside(face, region.rect));
    },
    async recognizeText(region) {
      const lines = (await findScene(region))?.lines ?? [];
      return lines.filter(({ frame }) => !frame || isCenterInside(frame, region.rect));
    },
  };
}

import type { SkImage } from '@shopify/react-native-skia';

import type { Card, PhotoLayer } from '../domain/card';
import type { Size } from '../domain/geometry';
import type { LanguageCode } from '../domain/language';
import type { FileStore } from '../services/fileStore';
import type { CardLabels } from './cardLabels';
import { convertToJpeg, decodeOpaqueImage } from './images';
import { layoutCard } from './layout/layoutCard';
import { layoutPhotoOnly } from './layout/layoutPhotoOnly';
import { layoutThumbnail } from './layout/layoutThumbnail';
import { createPhotoCache, type PhotoCache } from './photoCache';
import { rasterizeLayout } from './rasterizeLayout';
import type { Typography } from './typography';

export interface ExportedImage extends Size {
  /** A JPEG without metadata. */
  bytes: Uint8Array;
}

export interface Renderer extends PhotoCache {
  typography: Typography;
  /** Rejects when any photo fails. An unreadable map image only removes the map panel. */
  renderExport(card: Card, labels: CardLabels): Promise<ExportedImage>;
  /** Returns a square JPEG of the annotated photo, `edgeLength` pixels wide. */
  renderThumbnail(
    layer: PhotoLayer,
    language: LanguageCode,
    edgeLength: number,
  ): Promise<Uint8Array>;
}

interface RendererDependencies {
  files: FileStore;
  typography: Typography;
}

export function createRenderer({ files, typography }: RendererDependencies): Renderer {
  const photos = createPhotoCache(files);

  async function loadMapImage({ layout, place }: Card): Promise<SkImage | null> {
    if (layout === 'photoOnly' || !place?.mapImageUri) return null;
    return files
      .readFile(place.mapImageUri)
      .then(decodeOpaqueImage)
      .catch(() => null);
  }

  return {
    typography,
    acquirePhoto: photos.acquirePhoto,

    async renderExport(card, labels) {
      const mapImage = await loadMapImage(card);
      try {
        const layout =
          card.layout === 'photoOnly'
            ? layoutPhotoOnly(card.layers)
            : layoutCard(card, { typography, labels }, mapImage !== null);
        const { language } = labels;
        const image = await rasterizeLayout(layout, { photos, typography, language, mapImage });
        return { bytes: convertToJpeg(image), width: layout.width, height: layout.height };
      } finally {
        mapImage?.dispose();
      }
    },

    async renderThumbnail(layer, language, edgeLength) {
      const resources = { photos, typography, language, mapImage: null };
      return convertToJpeg(await rasterizeLayout(layoutThumbnail(layer, edgeLength), resources));
    },
  };
}

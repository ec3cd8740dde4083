import type { SkImage } from '@shopify/react-native-skia';

import { FULL_CROP, type Card, type PhotoLayer } from '../domain/card';
import type { Size } from '../domain/geometry';
import type { LanguageCode } from '../domain/language';
import type { FileStore } from '../services/fileStore';
import type { CardLabels } from './cardLabels';
import { convertToJpeg, decodeImage } from './images';
import { layoutCard } from './layout/layoutCard';
import { fitMeetingPhoto } from './layout/layoutMeetingPhoto';
import { layoutPhotoOnly } from './layout/layoutPhotoOnly';
import { layoutThumbnail } from './layout/layoutThumbnail';
import { createPhotoCache, type PhotoLease } from './photoCache';
import { rasterizeLayout } from './rasterizeLayout';
import type { Typography } from './typography';

export interface ExportedImage extends Size {
  /** A JPEG without metadata. */
  bytes: Uint8Array;
}

export interface Renderer {
  typography: Typography;
  /** Decodes the photo at `path`. Exports and thumbnails use it while the lease is held. */
  acquirePhoto(path: string): Promise<PhotoLease>;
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
      .then(decodeImage)
      .catch(() => null);
  }

  return {
    typography,

    async acquirePhoto(path) {
      const lease = await photos.acquirePhoto(path);
      const photo = { width: lease.image.width(), height: lease.image.height(), crop: FULL_CROP };
      try {
        // Resizing is the slowest part of an export, and most cards show their photo uncropped.
        lease.prepareCopy(fitMeetingPhoto(photo));
      } catch (error) {
        lease.release();
        throw error;
      }
      return lease;
    },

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

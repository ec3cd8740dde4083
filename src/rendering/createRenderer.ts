import type { SkImage } from '@shopify/react-native-skia';

import type { Card, CardLayout, PhotoLayer } from '../domain/card';
import type { Size } from '../domain/geometry';
import type { LanguageCode } from '../domain/language';
import type { FileStore } from '../services/fileStore';
import type { CardLabels } from './cardLabels';
import { drawImage } from './drawImage';
import { convertToJpeg, decodeImage } from './images';
import { layoutCard } from './layout/layoutCard';
import { fitMeetingPhoto } from './layout/layoutMeetingPhoto';
import { layoutPhotoOnly } from './layout/layoutPhotoOnly';
import { fitStepPhoto } from './layout/layoutSteps';
import { layoutThumbnail } from './layout/layoutThumbnail';
import { createPhotoCache, type PhotoLease } from './photoCache';
import { rasterizeLayout } from './rasterizeLayout';
import { createResizedPhotoCache } from './resizedPhotoCache';
import type { Typography } from './typography';

export interface RenderedImage extends Size {
  /** A JPEG without metadata. */
  bytes: Uint8Array;
}

export interface Renderer {
  typography: Typography;
  /** Decodes the photo at `path`. Exports and thumbnails use it while the lease is held. */
  acquirePhoto(path: string): Promise<PhotoLease>;
  /** Resizes the photo of a meeting card ahead of its export, whose slowest part that is. */
  prepareMeetingPhoto(layer: PhotoLayer, layout: CardLayout): Promise<void>;
  /** Rejects when any photo fails. An unreadable map image only removes the map panel. */
  renderExport(card: Card, labels: CardLabels): Promise<RenderedImage>;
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
  const resizedPhotos = createResizedPhotoCache(photos);

  async function loadMapImage({ layout, place }: Card): Promise<SkImage | null> {
    if (layout === 'photoOnly' || !place?.mapImageUri) return null;
    return files
      .readFile(place.mapImageUri)
      .then(decodeImage)
      .catch(() => null);
  }

  return {
    typography,

    acquirePhoto: photos.acquirePhoto,

    prepareMeetingPhoto: (layer, layout) =>
      resizedPhotos.prepareCopy(
        layer,
        layout === 'photoOnly' ? layoutPhotoOnly([layer]) : fitMeetingPhoto(layer),
      ),

    async renderExport(card, labels) {
      const mapImage = await loadMapImage(card);
      try {
        const layout =
          card.layout === 'photoOnly'
            ? layoutPhotoOnly(card.layers)
            : layoutCard(card, { typography, labels }, mapImage !== null);
        const image = await rasterizeLayout(layout, {
          drawPhoto: resizedPhotos.drawPhoto,
          typography,
          language: labels.language,
          mapImage,
        });
        return { bytes: convertToJpeg(image), width: layout.width, height: layout.height };
      } finally {
        mapImage?.dispose();
      }
    },

    async renderThumbnail(layer, language, edgeLength) {
      const { image, release } = await photos.acquirePhoto(layer.sourceUri);
      try {
        // Only a route step has a direction. Its copy spares the export a second decode.
        if (layer.direction) await resizedPhotos.prepareCopy(layer, fitStepPhoto(layer));
        const thumbnail = await rasterizeLayout(layoutThumbnail(layer, edgeLength), {
          drawPhoto: (canvas, { crop }, rect) => drawImage(canvas, image, crop, rect),
          typography,
          language,
          mapImage: null,
        });
        return convertToJpeg(thumbnail);
      } finally {
        release();
      }
    },
  };
}

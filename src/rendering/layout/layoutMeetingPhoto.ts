import type { LayerGeometry } from '../../domain/annotations/annotationBox';
import type { PhotoLayer } from '../../domain/card';
import type { Size } from '../../domain/geometry';
import { CARD_MARGIN, CARD_WIDTH, COLORS, CONTENT_WIDTH, PHOTO_RADIUS } from './cardStyle';
import { centerBlock, createBox, createPhoto, type Block } from './elements';
import { fitPhoto } from './fitPhoto';

/** A 3:4 portrait photo still fills the card's width. */
const FULL_WIDTH_BOUNDS = { width: CARD_WIDTH, height: 1460 };
const FRAMED_BOUNDS = { width: CONTENT_WIDTH, height: FULL_WIDTH_BOUNDS.height - 2 * CARD_MARGIN };

/** Returns a size as wide as the card, or a framed size for a photo too tall or small for that. */
export function fitMeetingPhoto(layer: LayerGeometry): Size {
  const size = fitPhoto(layer, FULL_WIDTH_BOUNDS);
  return size.width === CARD_WIDTH ? size : fitPhoto(layer, FRAMED_BOUNDS);
}

/** Centres the photo, with rounded corners, on a panel as wide as the card. */
export function layoutFramedPhoto(layer: PhotoLayer): Block {
  const size = fitPhoto(layer, FRAMED_BOUNDS);
  const panelSize = { width: CARD_WIDTH, height: size.height + 2 * CARD_MARGIN };
  const panel = createBox(panelSize, COLORS.surfaceMuted);
  const corners = { radius: PHOTO_RADIUS, color: COLORS.surfaceMuted };
  return centerBlock(createPhoto(layer, size, corners), panel);
}

export function layoutMeetingPhoto(layer: PhotoLayer): Block {
  const size = fitMeetingPhoto(layer);
  return size.width === CARD_WIDTH ? createPhoto(layer, size) : layoutFramedPhoto(layer);
}

import type { PhotoLayer } from '../../domain/card';
import { CARD_MARGIN, CARD_WIDTH, COLORS, CONTENT_WIDTH, PHOTO_RADIUS } from './cardStyle';
import { centerBlock, createBox, createPhoto, type Block } from './elements';
import { fitPhoto } from './fitPhoto';

/** A 3:4 portrait photo still fills the card's width. */
const MAX_HEIGHT = 1460;

/** Centres the photo, with rounded corners, on a panel as wide as the card. */
export function layoutFramedPhoto(layer: PhotoLayer): Block {
  const size = fitPhoto(layer, { width: CONTENT_WIDTH, height: MAX_HEIGHT - 2 * CARD_MARGIN });
  const panelSize = { width: CARD_WIDTH, height: size.height + 2 * CARD_MARGIN };
  const panel = createBox(panelSize, COLORS.surfaceMuted);
  return centerBlock(createPhoto(layer, size, PHOTO_RADIUS), panel);
}

/** Lays out the photo from edge to edge, or framed when it is too tall or too small for that. */
export function layoutMeetingPhoto(layer: PhotoLayer): Block {
  const size = fitPhoto(layer, { width: CARD_WIDTH, height: MAX_HEIGHT });
  return size.width === CARD_WIDTH ? createPhoto(layer, size) : layoutFramedPhoto(layer);
}

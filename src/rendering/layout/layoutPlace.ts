import type { Place } from '../../domain/card';
import { formatCoordinates } from '../../domain/coordinates';
import { buildPrintedMapsLink } from '../../domain/mapsLink';
import { MAP_IMAGE_SIZE } from '../../services/places';
import { CARD_MARGIN, CARD_WIDTH, COLORS, CONTENT_WIDTH, TEXT_STYLES } from './cardStyle';
import {
  arrangeColumn,
  arrangeRow,
  centerBlock,
  createBlock,
  createBox,
  EMPTY_BLOCK,
  offsetBlock,
  overlayBlocks,
  padBlock,
  type Block,
} from './elements';
import { layoutIconHeading, layoutText, type LayoutContext } from './layoutText';

/** The space beside a map image that is drawn at its own size. */
export const QR_PANEL_SIZE = {
  width: CARD_WIDTH - MAP_IMAGE_SIZE.width,
  height: MAP_IMAGE_SIZE.height,
};
const MAX_QR_WIDTH_BESIDE_TEXT = 500;
const HINT_MARGIN = 16;
const HINT_BOTTOM_PADDING = 30;

export function layoutDivider(): Block {
  return createBox({ width: CARD_WIDTH, height: 2 }, COLORS.border);
}

function layoutMap(width: number): Block {
  const height = Math.round((width * MAP_IMAGE_SIZE.height) / MAP_IMAGE_SIZE.width);
  return createBlock({ type: 'map', rect: { x: 0, y: 0, width, height } });
}

function layoutPlaceText(place: Place, width: number, context: LayoutContext): Block {
  const coordinates = formatCoordinates(place);
  // The first field that is present is the heading.
  const [heading = coordinates, ...details] = [place.name, place.address, coordinates].filter(
    (text) => text.trim() !== '',
  );
  const lines = [
    ...details.map((text) => layoutText(text, TEXT_STYLES.placeDetail, width, context)),
    layoutText(buildPrintedMapsLink(place), TEXT_STYLES.link, width, context),
  ];
  const title = layoutIconHeading('location', heading, width, context);
  return arrangeColumn([title, arrangeColumn(lines, 6)], 12);
}

/** Centres the code and its hint on a white panel of `width`. */
function layoutQrPanel(qrCode: Block, width: number, context: LayoutContext): Block {
  const hintWidth = width - 2 * HINT_MARGIN;
  const hint = layoutText(context.labels.scanHint, TEXT_STYLES.scanHint, hintWidth, context);
  const content = arrangeColumn([
    offsetBlock(qrCode, (width - qrCode.width) / 2, 0),
    padBlock(hint, HINT_MARGIN, 0),
  ]);
  const height =
    qrCode.width <= QR_PANEL_SIZE.width
      ? QR_PANEL_SIZE.height
      : content.height + HINT_BOTTOM_PADDING;
  // The quiet zone is blank above the code, so the content is raised to look centred.
  const paddedHeight = Math.min(height, content.height + HINT_BOTTOM_PADDING);
  const panel = createBox({ width, height }, COLORS.surface);
  return centerBlock({ ...content, height: paddedHeight }, panel);
}

function layoutTextBesideQrCode(place: Place, qrCode: Block, context: LayoutContext): Block {
  const panel = layoutQrPanel(qrCode, Math.max(qrCode.width, QR_PANEL_SIZE.width), context);
  const panelX = CARD_WIDTH - panel.width - 24;
  const text = layoutPlaceText(place, panelX - CARD_MARGIN - 8, context);
  const paddedText = { ...padBlock(text, CARD_MARGIN, 36), width: panelX };
  const row = arrangeRow([paddedText, padBlock(panel, 0, 4)], 0, 'center');
  return overlayBlocks(createBox({ width: CARD_WIDTH, height: row.height }, COLORS.surface), row);
}

/** Lays out the map, the place's text and `qrCode`, which goes beside whichever leaves it room. */
export function layoutPlace(
  place: Place,
  qrCode: Block,
  hasMap: boolean,
  context: LayoutContext,
): Block {
  const divider = layoutDivider();
  const layoutFullWidthText = () =>
    padBlock(layoutPlaceText(place, CONTENT_WIDTH, context), CARD_MARGIN, 32, 40);

  if (hasMap && qrCode.width <= QR_PANEL_SIZE.width) {
    const panel = layoutQrPanel(qrCode, QR_PANEL_SIZE.width, context);
    const row = arrangeRow([layoutMap(MAP_IMAGE_SIZE.width), panel]);
    return arrangeColumn([divider, row, divider, layoutFullWidthText()]);
  }

  const map = hasMap ? arrangeColumn([layoutMap(CARD_WIDTH), divider]) : EMPTY_BLOCK;
  const rows =
    qrCode.width <= MAX_QR_WIDTH_BESIDE_TEXT
      ? [layoutTextBesideQrCode(place, qrCode, context)]
      : [layoutFullWidthText(), divider, layoutQrPanel(qrCode, CARD_WIDTH, context)];
  return arrangeColumn([divider, map, ...rows]);
}

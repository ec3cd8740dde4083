import type { Card, Place } from '../../domain/card';
import { CARD_WIDTH, COLORS } from './cardStyle';
import { arrangeColumn, isEmptyBlock, offsetBlock, type Block, type Layout } from './elements';
import { layoutDetails } from './layoutDetails';
import { layoutHeader } from './layoutHeader';
import { layoutFramedPhoto, layoutMeetingPhoto } from './layoutMeetingPhoto';
import { layoutDivider, layoutPlace, QR_PANEL_SIZE } from './layoutPlace';
import { layoutSteps } from './layoutSteps';
import type { LayoutContext } from './layoutText';
import { encodeQrModules, getMaxModuleSize, getMinModuleSize, layoutQrCode } from './qrCode';

function layoutBody(card: Card, context: LayoutContext): Block {
  const header = layoutHeader(card.title, context);
  const details = layoutDetails(card, context);

  if (card.kind === 'route') {
    const steps = offsetBlock(layoutSteps(card.layers, context), 0, isEmptyBlock(header) ? 44 : 0);
    const footer = isEmptyBlock(details) ? [] : [layoutDivider(), details];
    return arrangeColumn([header, steps, ...footer]);
  }

  const [layer] = card.layers;
  const hasOnlyPhoto = isEmptyBlock(header) && isEmptyBlock(details) && !card.place;
  if (hasOnlyPhoto) return layoutFramedPhoto(layer);
  return arrangeColumn([header, layoutMeetingPhoto(layer), details]);
}

/** A taller card needs larger QR modules, which can make it taller, so this iterates. */
function appendPlace(body: Block, place: Place, hasMap: boolean, context: LayoutContext): Block {
  const modules = encodeQrModules(place.mapsLink);
  const maxModuleSize = getMaxModuleSize(modules, CARD_WIDTH);
  let moduleSize = getMaxModuleSize(modules, QR_PANEL_SIZE.width);
  for (;;) {
    const qrCode = layoutQrCode(modules, moduleSize);
    const content = arrangeColumn([body, layoutPlace(place, qrCode, hasMap, context)]);
    const requiredModuleSize = Math.min(getMinModuleSize(content.height), maxModuleSize);
    if (moduleSize >= requiredModuleSize) return content;
    moduleSize = requiredModuleSize;
  }
}

/** Lays out a meeting or route card, `CARD_WIDTH` wide and as high as its content. */
export function layoutCard(card: Card, context: LayoutContext, hasMap: boolean): Layout {
  const body = layoutBody(card, context);
  const content = card.place ? appendPlace(body, card.place, hasMap, context) : body;
  return { ...content, width: CARD_WIDTH, backgroundColor: COLORS.surfaceSheet };
}

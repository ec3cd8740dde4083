import type { Direction, PhotoLayer } from '../../domain/card';
import { getAspectRatio } from '../../domain/cropRect';
import type { Size } from '../../domain/geometry';
import { DIRECTION_ICONS } from '../../theme/icons';
import { CARD_MARGIN, CARD_WIDTH, COLORS, PHOTO_RADIUS, TEXT_STYLES } from './cardStyle';
import {
  arrangeColumn,
  arrangeRow,
  centerBlock,
  createBox,
  createPhoto,
  EMPTY_BLOCK,
  offsetBlock,
  overlayBlocks,
  padBlock,
  type Block,
} from './elements';
import { fitPhoto } from './fitPhoto';
import { layoutIcon, layoutText, type LayoutContext } from './layoutText';

/** Narrower than `CARD_MARGIN`, because captions are ragged on the right and short of width. */
const RIGHT_MARGIN = 36;
const BADGE_SIZE = 72;
const COLUMN_GAP = 22;
const STEP_GAP = 32;
const STEP_WIDTH = CARD_WIDTH - CARD_MARGIN - RIGHT_MARGIN - BADGE_SIZE - COLUMN_GAP;
const MAX_PHOTO_HEIGHT = 600;
const SIDE_PHOTO_BOUNDS = { width: 560, height: MAX_PHOTO_HEIGHT };
const WIDE_PHOTO_BOUNDS = { width: STEP_WIDTH, height: MAX_PHOTO_HEIGHT };
/** Above this width-to-height ratio, a photo would be too small beside its caption. */
const PANORAMA_ASPECT_RATIO = 1.9;
const PHOTO_CORNERS = { radius: PHOTO_RADIUS, color: COLORS.surfaceSheet };
const DIRECTION_TILE = { size: 72, radius: 20, iconSize: 48, gap: 14 };
const DOT = { size: 6, pitch: 16 };

function layoutDirection(direction: Direction, width: number, context: LayoutContext): Block {
  const { size, radius, iconSize, gap } = DIRECTION_TILE;
  const isArrival = direction === 'arrive';
  const tile = centerBlock(
    layoutIcon(DIRECTION_ICONS[direction], iconSize, isArrival ? COLORS.onAccent : COLORS.accent),
    createBox(
      { width: size, height: size },
      isArrival ? COLORS.accent : COLORS.accentSubtle,
      radius,
    ),
  );
  const name = context.labels.directions[direction];
  const label = layoutText(name, TEXT_STYLES.direction, width - size - gap, context);
  return arrangeRow([tile, label], gap, 'center');
}

function layoutCaption(layer: PhotoLayer, width: number, context: LayoutContext): Block {
  const instruction = layoutText(layer.instruction, TEXT_STYLES.instruction, width, context);
  // Without a direction, the first line is level with the step number.
  if (!layer.direction) return padBlock(instruction, 0, 10, 0);
  return arrangeColumn([layoutDirection(layer.direction, width, context), instruction], 16);
}

/** Returns the photo's size in a captioned route of several steps, whatever the other steps are. */
export function fitStepPhoto(layer: PhotoLayer): Size {
  const isPanorama = getAspectRatio(layer) > PANORAMA_ASPECT_RATIO;
  return fitPhoto(layer, isPanorama ? WIDE_PHOTO_BOUNDS : SIDE_PHOTO_BOUNDS);
}

function layoutWideStep(layer: PhotoLayer, context: LayoutContext): Block {
  const photo = createPhoto(layer, fitPhoto(layer, WIDE_PHOTO_BOUNDS), PHOTO_CORNERS);
  return arrangeColumn([layoutCaption(layer, STEP_WIDTH, context), photo], 20);
}

/** `columnWidth` is the same for all steps, so that their captions are aligned. */
function layoutSideBySideStep(
  layer: PhotoLayer,
  columnWidth: number,
  context: LayoutContext,
): Block {
  const photo = createPhoto(layer, fitPhoto(layer, SIDE_PHOTO_BOUNDS), PHOTO_CORNERS);
  const caption = layoutCaption(layer, STEP_WIDTH - columnWidth - COLUMN_GAP, context);
  return arrangeRow([{ ...photo, width: columnWidth }, caption], COLUMN_GAP);
}

function layoutBadge(stepNumber: number, context: LayoutContext): Block {
  return centerBlock(
    layoutText(String(stepNumber), TEXT_STYLES.stepNumber, BADGE_SIZE, context),
    createBox({ width: BADGE_SIZE, height: BADGE_SIZE }, COLORS.surfaceInverse, BADGE_SIZE / 2),
  );
}

/** Lays out the dotted line from a step's badge to the next badge, which is `distance` below it. */
function layoutConnector(distance: number): Block {
  const length = distance - BADGE_SIZE;
  const dotCount = Math.max(0, Math.round(length / DOT.pitch) - 1);
  const dot = createBox({ width: DOT.size, height: DOT.size }, COLORS.brand, DOT.size / 2);
  const dots = Array.from({ length: dotCount }, (_, index) => {
    const centerY = BADGE_SIZE + (length * (index + 1)) / (dotCount + 1);
    return offsetBlock(dot, (BADGE_SIZE - DOT.size) / 2, centerY - DOT.size / 2);
  });
  return overlayBlocks(...dots);
}

/** Lays out the numbered steps of a route. */
export function layoutSteps(layers: PhotoLayer[], context: LayoutContext): Block {
  const hasCaptions = layers.some((layer) => layer.direction || layer.instruction.trim());
  // A single step has the height to spare for a wide photo of any landscape shape.
  const maxSideAspectRatio = layers.length === 1 ? 1 : PANORAMA_ASPECT_RATIO;
  const sideLayers = layers.filter(
    (layer) => hasCaptions && getAspectRatio(layer) <= maxSideAspectRatio,
  );
  const columnWidth = Math.max(
    ...sideLayers.map((layer) => fitPhoto(layer, SIDE_PHOTO_BOUNDS).width),
  );

  const steps = layers.map((layer, index) => {
    const content = sideLayers.includes(layer)
      ? layoutSideBySideStep(layer, columnWidth, context)
      : layoutWideStep(layer, context);
    const step = arrangeRow([layoutBadge(index + 1, context), content], COLUMN_GAP);
    const isLast = index === layers.length - 1;
    const connector = isLast ? EMPTY_BLOCK : layoutConnector(step.height + STEP_GAP);
    return { ...overlayBlocks(step, connector), height: step.height };
  });
  return padBlock(arrangeColumn(steps, STEP_GAP), CARD_MARGIN, 0, 44);
}

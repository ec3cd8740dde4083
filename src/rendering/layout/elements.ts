import type { PhotoLayer } from '../../domain/card';
import type { Rect, Size } from '../../domain/geometry';
import type { ParagraphStyle } from '../typography';

export interface BoxElement {
  type: 'box';
  rect: Rect;
  color: string;
  radius: number;
}

export interface TextElement {
  type: 'text';
  rect: Rect;
  text: string;
  style: ParagraphStyle;
  /** The width at which `text` was measured; `rect` can be narrower. */
  wrapWidth: number;
}

export interface RoundedCorners {
  radius: number;
  /** The colour behind the photo, in which its corners are painted over. */
  color: string;
}

export interface PhotoElement {
  type: 'photo';
  rect: Rect;
  layer: PhotoLayer;
  corners?: RoundedCorners;
}

export type LayoutElement =
  | BoxElement
  | TextElement
  | PhotoElement
  | { type: 'map'; rect: Rect }
  // `rect` excludes the quiet zone. A module is dark when it is 1.
  | { type: 'qrCode'; rect: Rect; modules: number[][] };

/** Elements in drawing order, positioned in pixels from the block's top-left corner. */
export interface Block extends Size {
  elements: LayoutElement[];
}

/** A complete image. */
export interface Layout extends Block {
  backgroundColor: string;
}

/** The block of absent content. It takes no gap and no padding. */
export const EMPTY_BLOCK: Block = { width: 0, height: 0, elements: [] };

export function isEmptyBlock(block: Block): boolean {
  return block.elements.length === 0;
}

export function createBlock(element: LayoutElement): Block {
  return { width: element.rect.width, height: element.rect.height, elements: [element] };
}

export function createBox({ width, height }: Size, color: string, radius = 0): Block {
  return createBlock({ type: 'box', rect: { x: 0, y: 0, width, height }, color, radius });
}

export function createPhoto(layer: PhotoLayer, size: Size, corners?: RoundedCorners): Block {
  return createBlock({ type: 'photo', rect: { x: 0, y: 0, ...size }, layer, corners });
}

/** Moves the content of `block` by whole pixels; the block grows by the same amount. */
export function offsetBlock(block: Block, x: number, y: number): Block {
  const [deltaX, deltaY] = [Math.round(x), Math.round(y)];
  return {
    width: block.width + deltaX,
    height: block.height + deltaY,
    elements: block.elements.map((element) => ({
      ...element,
      rect: { ...element.rect, x: element.rect.x + deltaX, y: element.rect.y + deltaY },
    })),
  };
}

export function padBlock(block: Block, horizontal: number, top: number, bottom = top): Block {
  if (isEmptyBlock(block)) return EMPTY_BLOCK;
  const { width, height, elements } = offsetBlock(block, horizontal, top);
  return { width: width + horizontal, height: height + bottom, elements };
}

/** Draws `blocks` on top of each other from one origin, the first at the back. */
export function overlayBlocks(...blocks: Block[]): Block {
  return {
    width: Math.max(0, ...blocks.map((block) => block.width)),
    height: Math.max(0, ...blocks.map((block) => block.height)),
    elements: blocks.flatMap((block) => block.elements),
  };
}

export function centerBlock(content: Block, background: Block): Block {
  const x = (background.width - content.width) / 2;
  const y = (background.height - content.height) / 2;
  return overlayBlocks(background, offsetBlock(content, x, y));
}

export function arrangeColumn(blocks: Block[], gap = 0): Block {
  return blocks
    .filter((block) => !isEmptyBlock(block))
    .reduce(
      (column, block, index) =>
        overlayBlocks(column, offsetBlock(block, 0, index === 0 ? 0 : column.height + gap)),
      EMPTY_BLOCK,
    );
}

export function arrangeRow(blocks: Block[], gap = 0, alignment: 'top' | 'center' = 'top'): Block {
  const { height } = overlayBlocks(...blocks);
  return blocks
    .filter((block) => !isEmptyBlock(block))
    .reduce((row, block, index) => {
      const y = alignment === 'center' ? (height - block.height) / 2 : 0;
      return overlayBlocks(row, offsetBlock(block, index === 0 ? 0 : row.width + gap, y));
    }, EMPTY_BLOCK);
}

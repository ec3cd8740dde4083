import type { Size } from '../geometry';

/**
 * A label's dimensions in multiples of its font size. Line breaks depend on the text alone, so a
 * label is resized by scaling, without a new text layout.
 */
export const LABEL_METRICS = {
  lineHeight: 1.25,
  maxLineWidth: 15,
  horizontalPadding: 0.8,
  verticalPadding: 0.32,
  cornerRadius: 0.55,
  outlineWidth: 0.11,
};

const AVERAGE_LATIN_WIDTH = 0.6;
const FIRST_FULL_WIDTH_CODE_POINT = 0x2e80;

/** Both sizes are in multiples of the font size. */
export function addLabelPadding(textSize: Size): Size {
  return {
    width: Math.max(textSize.width, 1) + 2 * LABEL_METRICS.horizontalPadding,
    height: Math.max(textSize.height, LABEL_METRICS.lineHeight) + 2 * LABEL_METRICS.verticalPadding,
  };
}

/** Approximates a label's size, in multiples of the font size, without loading a font. */
export function estimateLabelSize(text: string): Size {
  const textWidth = Array.from(text).reduce((width, character) => {
    const isFullWidth = character.charCodeAt(0) >= FIRST_FULL_WIDTH_CODE_POINT;
    return width + (isFullWidth ? 1 : AVERAGE_LATIN_WIDTH);
  }, 0);
  const lineCount = Math.ceil(textWidth / LABEL_METRICS.maxLineWidth);
  return addLabelPadding({
    width: Math.min(textWidth, LABEL_METRICS.maxLineWidth),
    height: lineCount * LABEL_METRICS.lineHeight,
  });
}

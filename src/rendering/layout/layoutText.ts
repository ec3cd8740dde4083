import Ionicons from '@expo/vector-icons/Ionicons';

import { clamp } from '../../domain/geometry';
import type { IconName } from '../../theme/icons';
import type { CardLabels } from '../cardLabels';
import type { ParagraphStyle, Typography } from '../typography';
import { COLORS, TEXT_STYLES } from './cardStyle';
import {
  arrangeRow,
  createBlock,
  EMPTY_BLOCK,
  isEmptyBlock,
  offsetBlock,
  type Block,
} from './elements';

export interface LayoutContext {
  typography: Typography;
  labels: CardLabels;
}

interface TextStyle extends Omit<ParagraphStyle, 'language'> {
  maxHeight: number;
}

/** A word that needs a smaller font than this fraction of the style's size is broken instead. */
const MIN_WORD_SCALE = 0.75;
const FONT_SCALE_STEP = 0.94;
const UNBOUNDED_WIDTH = 100_000;
const HEADING_ICON = { size: 44, gap: 14, top: 4 };

/** Returns the font scale, at most 1, at which the longest word of `text` fits `wrapWidth`. */
function getWordScale(
  typography: Typography,
  text: string,
  style: ParagraphStyle,
  wrapWidth: number,
): number {
  // Skia reports the width of a word only when it did not have to break it. Without the line
  // break, it would count a CJK sentence, which has no spaces, as one word.
  const paragraph = typography.createParagraph(`${text}\n`, style, UNBOUNDED_WIDTH);
  const scale = (wrapWidth - 1) / paragraph.getMinIntrinsicWidth();
  paragraph.dispose();
  return scale < MIN_WORD_SCALE ? 1 : Math.min(1, scale);
}

/** Wraps `text` at `wrapWidth`, keeping its line breaks. Reduces the font size instead of clipping. */
export function layoutMultilineText(
  text: string,
  { maxHeight, ...textStyle }: TextStyle,
  wrapWidth: number,
  { typography, labels }: LayoutContext,
): Block {
  if (text === '') return EMPTY_BLOCK;

  const baseStyle = { ...textStyle, language: labels.language };
  const wordScale = getWordScale(typography, text, baseStyle, wrapWidth);
  for (let fontSize = baseStyle.fontSize * wordScale; ; fontSize *= FONT_SCALE_STEP) {
    const style = { ...baseStyle, fontSize };
    const paragraph = typography.createParagraph(text, style, wrapWidth);
    const lineWidth = clamp(Math.ceil(paragraph.getLongestLine()), 0, wrapWidth);
    const height = Math.ceil(paragraph.getHeight());
    paragraph.dispose();
    if (height <= maxHeight) {
      const rect = { x: 0, y: 0, width: style.isCentered ? wrapWidth : lineWidth, height };
      return createBlock({ type: 'text', rect, text, style, wrapWidth });
    }
  }
}

/** Lays out a single-line field, in which pasted line breaks and tabs count as spaces. */
export function layoutText(
  text: string,
  style: TextStyle,
  wrapWidth: number,
  context: LayoutContext,
): Block {
  const singleLineText = text.replace(/[\t-\r\u0085\u2028\u2029]+/g, ' ').trim();
  return layoutMultilineText(singleLineText, style, wrapWidth, context);
}

export function layoutIcon(name: IconName, size: number, color: string): Block {
  return createBlock({
    type: 'text',
    rect: { x: 0, y: 0, width: size, height: size },
    text: String.fromCodePoint(Number(Ionicons.glyphMap[name])),
    style: { font: 'icons', fontSize: size, lineHeight: 1, color, language: 'en' },
    wrapWidth: 2 * size,
  });
}

export function layoutIconHeading(
  icon: IconName,
  text: string,
  width: number,
  context: LayoutContext,
): Block {
  const { size, gap, top } = HEADING_ICON;
  const heading = layoutText(text, TEXT_STYLES.heading, width - size - gap, context);
  if (isEmptyBlock(heading)) return heading;
  return arrangeRow([offsetBlock(layoutIcon(icon, size, COLORS.brand), 0, top), heading], gap);
}

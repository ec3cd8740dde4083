import type { Card } from '../../domain/card';
import { CARD_MARGIN, COLORS, CONTENT_WIDTH, TEXT_STYLES } from './cardStyle';
import {
  arrangeColumn,
  arrangeRow,
  isEmptyBlock,
  offsetBlock,
  padBlock,
  type Block,
} from './elements';
import { layoutIcon, layoutMultilineText, layoutText, type LayoutContext } from './layoutText';

const MAX_NOTE_LINE_COUNT = 18;
const ICON_SIZE = 44;
const ICON_GAP = 16;

/** Reduces runs of blank lines to one, and joins the lines of a note that has too many to stack. */
function compactNote(note: string): string {
  const lines = note
    .trim()
    .split(/\r\n|[\n-\r\u0085\u2028\u2029]/)
    .map((line) => line.replace(/\t/g, ' ').trimEnd())
    .filter((line, index, allLines) => line !== '' || allLines[index - 1] !== '');
  return lines.length <= MAX_NOTE_LINE_COUNT
    ? lines.join('\n')
    : lines.filter((line) => line !== '').join(' · ');
}

function layoutLandmark(landmark: string, context: LayoutContext): Block {
  const textWidth = CONTENT_WIDTH - ICON_SIZE - ICON_GAP;
  const text = layoutText(landmark, TEXT_STYLES.landmark, textWidth, context);
  if (isEmptyBlock(text)) return text;
  return arrangeRow(
    [offsetBlock(layoutIcon('flag', ICON_SIZE, COLORS.brand), 0, 6), text],
    ICON_GAP,
  );
}

/** Lays out the landmark above the note. */
export function layoutDetails({ landmark, note }: Card, context: LayoutContext): Block {
  const noteText = layoutMultilineText(compactNote(note), TEXT_STYLES.note, CONTENT_WIDTH, context);
  return padBlock(
    arrangeColumn([layoutLandmark(landmark, context), noteText], 14),
    CARD_MARGIN,
    40,
  );
}

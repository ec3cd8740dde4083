import type { Card } from '../../domain/card';
import { CARD_MARGIN, CONTENT_WIDTH, TEXT_STYLES } from './cardStyle';
import { arrangeColumn, padBlock, type Block } from './elements';
import { layoutIconHeading, layoutMultilineText, type LayoutContext } from './layoutText';

const MAX_NOTE_LINE_COUNT = 18;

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

/** Lays out the landmark above the note. */
export function layoutDetails({ landmark, note }: Card, context: LayoutContext): Block {
  const blocks = [
    layoutIconHeading('flag', landmark, CONTENT_WIDTH, context),
    layoutMultilineText(compactNote(note), TEXT_STYLES.note, CONTENT_WIDTH, context),
  ];
  return padBlock(arrangeColumn(blocks, 14), CARD_MARGIN, 40);
}

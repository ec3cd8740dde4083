import type { IconName } from '../../theme/icons';
import { CARD_MARGIN, COLORS, CONTENT_WIDTH, TEXT_STYLES } from './cardStyle';
import {
  arrangeColumn,
  arrangeRow,
  centerBlock,
  createBox,
  EMPTY_BLOCK,
  padBlock,
  type Block,
} from './elements';
import { layoutIcon, layoutText, type LayoutContext } from './layoutText';

const CHIP = { height: 76, padding: 28, iconSize: 40, iconGap: 12, gap: 16 };
const CHIP_TEXT_WIDTH = CONTENT_WIDTH - 2 * CHIP.padding - CHIP.iconSize - CHIP.iconGap;

/** The smallest font size at which a title is kept on one line. */
const MIN_SINGLE_LINE_TITLE_SIZE = 56;

interface ChipStyle {
  icon: IconName;
  color: string;
  backgroundColor: string;
}

const DATE_CHIP: ChipStyle = {
  icon: 'calendar-outline',
  color: COLORS.accent,
  backgroundColor: COLORS.accentSubtle,
};

const TIME_CHIP: ChipStyle = {
  icon: 'time-outline',
  color: COLORS.onAccent,
  backgroundColor: COLORS.accent,
};

function layoutChip(text: string | null, style: ChipStyle, context: LayoutContext): Block {
  if (text === null) return EMPTY_BLOCK;
  const { icon, color, backgroundColor } = style;
  const label = layoutText(text, { ...TEXT_STYLES.chip, color }, CHIP_TEXT_WIDTH, context);
  const content = arrangeRow(
    [layoutIcon(icon, CHIP.iconSize, color), label],
    CHIP.iconGap,
    'center',
  );
  const size = { width: content.width + 2 * CHIP.padding, height: CHIP.height };
  return centerBlock(content, createBox(size, backgroundColor, CHIP.height / 2));
}

/** Sets a title slightly smaller where that avoids a second line of only a word or two. */
function layoutTitle(title: string, context: LayoutContext): Block {
  const style = TEXT_STYLES.title;
  const singleLineHeight = 1.5 * style.fontSize;
  const smallStyle = { ...style, fontSize: MIN_SINGLE_LINE_TITLE_SIZE };
  const smallTitle = layoutText(title, smallStyle, CONTENT_WIDTH, context);
  const maxHeight = smallTitle.height <= singleLineHeight ? singleLineHeight : style.maxHeight;
  return layoutText(title, { ...style, maxHeight }, CONTENT_WIDTH, context);
}

/** Lays out the title above the date and time chips. */
export function layoutHeader(title: string, context: LayoutContext): Block {
  const { date, time } = context.labels;
  const chips = [layoutChip(date, DATE_CHIP, context), layoutChip(time, TIME_CHIP, context)];
  const chipRow = arrangeRow(chips, CHIP.gap);
  const content = arrangeColumn(
    [
      layoutTitle(title, context),
      chipRow.width <= CONTENT_WIDTH ? chipRow : arrangeColumn(chips, CHIP.gap),
    ],
    22,
  );
  return padBlock(content, CARD_MARGIN, 46, 40);
}

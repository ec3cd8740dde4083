import { allFonts, latinFonts } from '../../../test/support/nodeFonts';
import { LANGUAGE_CODES } from '../../domain/language';
import { loadTypography } from '../typography';

const STYLE = { font: 'bold', fontSize: 40, color: '#000000', language: 'en' } as const;
const MIXED_SCRIPT_TEXT = '東口 출구 出口 📍';

let typography;

beforeAll(async () => {
  typography = await loadTypography(allFonts);
});

// React Native Skia does not expose this query, so the test asks the CanvasKit paragraph.
const listMissingCodePoints = (paragraph) => [...paragraph.ref.unresolvedCodepoints()];

test('wraps text at maxWidth', () => {
  const paragraph = typography.createParagraph('Under the big station sign', STYLE, 320);

  expect(paragraph.getLineMetrics()).toHaveLength(2);
});

test('a paragraph has neither the text nor the style of the previous one', () => {
  const expectedWidth = typography.createParagraph('Exit', STYLE, 900).getLongestLine();
  typography.createParagraph('A longer text', { ...STYLE, fontSize: 90 }, 900);

  expect(typography.createParagraph('Exit', STYLE, 900).getLongestLine()).toBe(expectedWidth);
});

test.each(LANGUAGE_CODES)('mixed scripts have no missing glyph in language %s', (language) => {
  const paragraph = typography.createParagraph(MIXED_SCRIPT_TEXT, { ...STYLE, language }, 900);

  expect(listMissingCodePoints(paragraph)).toEqual([]);
});

test('mixed scripts have missing glyphs without the fallback fonts', async () => {
  const paragraph = (await loadTypography(latinFonts)).createParagraph(
    MIXED_SCRIPT_TEXT,
    STYLE,
    900,
  );

  expect(listMissingCodePoints(paragraph)).not.toEqual([]);
});

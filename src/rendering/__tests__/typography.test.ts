import { allFonts } from '../../../test/support/nodeFonts';
import { loadTypography } from '../typography';

test('wraps text at maxWidth', async () => {
  const typography = await loadTypography(allFonts);
  const style = { font: 'bold', fontSize: 40, color: '#000000', language: 'en' } as const;

  const paragraph = typography.createParagraph('Under the big station sign', style, 320);

  expect(paragraph.getLineMetrics()).toHaveLength(2);
});

import { DARK_PALETTE, LIGHT_PALETTE } from '../palette';

const SURFACES = ['background', 'surface', 'surfaceSheet', 'surfaceMuted'];

/** The backgrounds on which each text colour is used. */
const TEXT_BACKGROUNDS = {
  textPrimary: [...SURFACES, 'surfaceRaised', 'accentSubtle', 'dangerSubtle'],
  textSecondary: [...SURFACES, 'accentSubtle'],
  accent: [...SURFACES, 'accentSubtle'],
  danger: [...SURFACES, 'dangerSubtle'],
  success: ['background', 'successSubtle'],
  onAccent: ['accent', 'danger'],
  textInverse: ['surfaceInverse', 'canvasBackground'],
  accentInverse: ['surfaceInverse'],
};

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_name, palette) => {
  const pairs = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text, background]),
  );

  test.each(pairs)('%s on %s meets WCAG AA for text', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('the star meets WCAG AA for graphics', () => {
    expect(getContrastRatio(palette.brand, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});

export const LIGHT_PALETTE = {
  background: '#F5F0E8',
  surface: '#FFFFFF',
  surfaceSheet: '#FDFAF5',
  surfaceMuted: '#EDE5D8',
  /** The selected segment on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  surfaceInverse: '#3A3126',
  border: '#E3D9C9',
  textPrimary: '#2A2318',
  textSecondary: '#6B5C4B',
  textInverse: '#FDFAF5',
  accent: '#98502A',
  onAccent: '#FFFFFF',
  accentSubtle: '#F5E5DC',
  accentInverse: '#F2A989',
  /** For icons and the logo only: its contrast is too low for text. */
  brand: '#C4714A',
  danger: '#B53838',
  dangerSubtle: '#FDEAEA',
  success: '#44632F',
  successSubtle: '#E2EDD9',
  canvasBackground: '#14110F',
  backdrop: 'rgba(42, 35, 24, 0.45)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#1A1714',
  surface: '#262220',
  surfaceSheet: '#201D1A',
  surfaceMuted: '#2E2A27',
  surfaceRaised: '#4D453E',
  surfaceInverse: '#3D3732',
  border: '#3A3530',
  textPrimary: '#F0E8DC',
  textSecondary: '#A89880',
  textInverse: '#FDFAF5',
  accent: '#E08060',
  onAccent: '#1A1714',
  accentSubtle: '#3D2418',
  accentInverse: '#F2A989',
  brand: '#C4714A',
  danger: '#F07070',
  dangerSubtle: '#351B1B',
  success: '#A3C48C',
  successSubtle: '#253020',
  canvasBackground: '#14110F',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

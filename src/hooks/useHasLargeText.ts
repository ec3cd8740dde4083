import { useWindowDimensions } from 'react-native';

/** The width, in points at the default text size, below which side-by-side labels do not fit. */
const MIN_EFFECTIVE_WIDTH = 300;

/** True when the system text size is so large for this screen that rows should stack. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_EFFECTIVE_WIDTH;
}

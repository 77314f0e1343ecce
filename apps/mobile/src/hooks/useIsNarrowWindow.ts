import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 260;

/** True at text sizes where a single word can need the full width of a row. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}

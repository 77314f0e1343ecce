import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 660;

/** True on small phones and at large text sizes, where decoration gives way to content. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}

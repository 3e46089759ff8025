import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 340;

/** Whether a line holds little text, because the window is narrow or the system text is large. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
}

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 740;

/** Whether the window needs a denser layout to show a screen's main content without scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}

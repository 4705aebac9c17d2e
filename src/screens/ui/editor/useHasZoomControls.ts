import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 1100;

/** True when the zoom controls fit beside the toolbar. */
export function useHasZoomControls(): boolean {
  return useWindowDimensions().width >= MIN_WINDOW_WIDTH;
}

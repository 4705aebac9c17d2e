import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 620;

/** True when a bar's controls fit in one row, as on a phone in landscape. */
export function useHasSingleRow(): boolean {
  return useWindowDimensions().width >= MIN_WINDOW_WIDTH;
}

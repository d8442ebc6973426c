import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MIN_FONT_SCALE = 1.4;

/** True when texts that normally share a row must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}

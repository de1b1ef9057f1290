import { useWindowDimensions } from 'react-native';

const LARGE_SCALE = 1.3;

/** Whether the phone's text is so large that things must stand one below the other, or give way. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_SCALE;
}

import { useWindowDimensions } from 'react-native';

const LARGE_TEXT = 1.1;

/** Whether the phone's text is set so large that what shares a line should take two. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT;
}

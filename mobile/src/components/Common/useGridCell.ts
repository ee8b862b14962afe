import { useWindowDimensions, type ViewStyle } from 'react-native';

// What is left of a line once its gaps are taken out.
const USABLE_PERCENT = 88;
const LARGE_TEXT = 1.1;

/** Equal cells in a wrapping row: this many to a line, and fewer when the phone's text is large. */
export function useGridCell(columns: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  const fitting = fontScale > LARGE_TEXT ? Math.ceil(columns / 2) : columns;
  return { flexGrow: 1, flexBasis: `${USABLE_PERCENT / fitting}%` };
}

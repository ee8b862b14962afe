import type { ViewStyle } from 'react-native';
import { useLargeText } from '../../theme/useLargeText';

// What is left of a line once its gaps are taken out.
const USABLE_PERCENT = 88;

/** Equal cells in a wrapping row: this many to a line, and fewer when the phone's text is large. */
export function useGridCell(columns: number): ViewStyle {
  const fitting = useLargeText() ? Math.ceil(columns / 2) : columns;
  return { flexGrow: 1, flexBasis: `${USABLE_PERCENT / fitting}%` };
}

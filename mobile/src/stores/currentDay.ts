import { lagosDay } from '@shikena/domain/lagosTime';
import { create } from 'zustand';

/** The current date in Lagos as `YYYY-MM-DD`. Subscribers re-render when it changes, including memoized rows. */
export const useCurrentDay = create<string>(() => lagosDay(Date.now()));

export function updateCurrentDay(): void {
  useCurrentDay.setState(lagosDay(Date.now()), true);
}

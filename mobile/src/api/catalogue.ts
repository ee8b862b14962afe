import type { Category, Provider } from '@shikena/domain/catalogue';
import type { UseQueryOptions } from '@tanstack/react-query';
import { callDatabase } from './calls';

const SIX_HOURS_MS = 6 * 60 * 60_000;

export function catalogueQuery(category: Category): UseQueryOptions<Provider[]> {
  return {
    queryKey: ['catalogue', category],
    queryFn: () => callDatabase('catalogue', { p_category: category }),
    meta: { keptOffline: true },
    // An old price costs nothing: the server refuses it, and Confirm shows the new one.
    staleTime: SIX_HOURS_MS,
  };
}

import { searchSpellings, type HistoryFilter } from '@shikena/domain/history';
import type { Receipt } from '@shikena/domain/receipt';
import { callDatabase } from './calls';
import { ACTIVITY, pagedQuery, type PagedQuery } from './pages';

const FIVE_MINUTES_MS = 5 * 60_000;

export function historyQuery(filter: HistoryFilter, search: string): PagedQuery<Receipt> {
  const wanted = { ...filter, spellings: searchSpellings(search) };
  return {
    ...pagedQuery<Receipt>([ACTIVITY, 'history', wanted], (after) =>
      callDatabase('history', { p_filter: wanted, p_after: after }),
    ),
    staleTime: FIVE_MINUTES_MS,
    gcTime: FIVE_MINUTES_MS,
  };
}

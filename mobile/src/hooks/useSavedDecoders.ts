import type { SavedDecoder } from '@shikena/domain/decoders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { homeQuery } from '../api/home';

/** They come with Home, and cost a request only while one of them awaits its new due date. */
export function useSavedDecoders(): UseQueryResult<SavedDecoder[]> {
  return useQuery({
    ...homeQuery,
    select: ({ decoders }) => decoders,
    refetchOnMount: ({ state }) => !!state.data?.decoders.some(({ paidAt }) => paidAt),
  });
}

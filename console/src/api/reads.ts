import type { AttentionItem, QueuedTicket, TicketFile, TransactionFile } from '@shikena/domain/agentFiles';
import { spellingsOf, type Findings } from '@shikena/domain/lookup';
import type { Page, PageCursor } from '@shikena/domain/page';
import type { TicketStatus } from '@shikena/domain/ticket';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callDatabase } from './calls';

export type PagedQuery<Listed> = UseInfiniteQueryResult<InfiniteData<Listed>>;

function usePages<Listed extends Page<unknown>>(
  queryKey: string[],
  pageAfter: (cursor?: PageCursor) => Promise<Listed>,
): PagedQuery<Listed> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => pageAfter(pageParam),
    initialPageParam: undefined as PageCursor | undefined,
    getNextPageParam: (page: Listed) => page.next,
  });
}

export function useTicketQueue(status: TicketStatus): PagedQuery<Page<QueuedTicket>> {
  return usePages(['queue', status], (cursor) => callDatabase('ticket_queue', { p_status: status, p_after: cursor }));
}

export function useAttentionQueue(): PagedQuery<Page<AttentionItem>> {
  return usePages(['attention'], (cursor) => callDatabase('attention_queue', { p_after: cursor }));
}

export function useFindings(text: string): PagedQuery<Findings> {
  return usePages(['lookup', text], (cursor) =>
    callDatabase('look_up', { p_spellings: spellingsOf(text), p_after: cursor }),
  );
}

export function useTicketFile(id: string): UseQueryResult<TicketFile> {
  return useQuery({ queryKey: ['ticket', id], queryFn: () => callDatabase<TicketFile>('ticket_file', { p_id: id }) });
}

export function useTransactionFile(id: string): UseQueryResult<TransactionFile> {
  return useQuery({
    queryKey: ['transaction', id],
    queryFn: () => callDatabase<TransactionFile>('transaction_file', { p_id: id }),
  });
}

import type { FundingRequest, FundingSession, Identity, TransferAccount } from '@shikena/domain/funding';
import { queryOptions } from '@tanstack/react-query';
import { callFunction } from './calls';
import { pollingInterval, quickenPolling } from './polling';
import { queryClient } from './queryClient';
import { takeReceipt } from './receipts';

const A_DAY_MS = 24 * 60 * 60_000;
// Each ask goes on to the gateway, and counts against the funding rate limit.
const QUICKEST_ACCOUNT_POLL_MS = 6_000;

export async function startCardFunding(request: FundingRequest): Promise<FundingSession> {
  const session = await callFunction<FundingSession>('start-funding', request);
  quickenPolling();
  takeReceipt({ receipt: session.receipt });
  return session;
}

export const transferAccountQuery = queryOptions({
  queryKey: ['transferAccount'],
  queryFn: (): Promise<TransferAccount> => callFunction('transfer-account', {}),
  meta: { keptOffline: true },
  staleTime: ({ state }) => (state.data?.status === 'ready' ? A_DAY_MS : 0),
  refetchInterval: ({ state }) =>
    state.data?.status === 'issuing' && Math.max(pollingInterval(), QUICKEST_ACCOUNT_POLL_MS),
});

export async function offerIdentity(identity: Identity): Promise<void> {
  const account = await callFunction<TransferAccount>('transfer-account', { identity });
  quickenPolling();
  queryClient.setQueryData(transferAccountQuery.queryKey, account);
}

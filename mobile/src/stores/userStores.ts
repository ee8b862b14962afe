import { useChosenNetworks } from './chosenNetworks';
import type { KeptStore } from './keptStore';
import { useNoticeMemory } from './noticeMemory';
import { usePinAttempts } from './pinAttempts';
import { useUnfinishedPurchases } from './unfinishedPurchases';

/** The stores that belong to whoever is signed in, and are wiped when they leave. */
export const userStores: Pick<KeptStore<object>, 'open' | 'wipe'>[] = [
  useChosenNetworks,
  useNoticeMemory,
  usePinAttempts,
  useUnfinishedPurchases,
];

import type { Draft } from '@shikena/domain/draft';
import { plainStorage } from '../device/storage';
import { keptStore } from './keptStore';

export type UnfinishedPurchase = { key: string; draft: Draft };

/** Purchases that may have been sent, and whose outcome the user has not been shown. Never holds a PIN. */
export const useUnfinishedPurchases = keptStore<{ purchases: UnfinishedPurchase[] }>('unfinished', plainStorage, {
  purchases: [],
});

function allBut(key: string): UnfinishedPurchase[] {
  return useUnfinishedPurchases.getState().purchases.filter((purchase) => purchase.key !== key);
}

export async function keepUnfinished(purchase: UnfinishedPurchase): Promise<void> {
  await useUnfinishedPurchases.setState({ purchases: [...allBut(purchase.key), purchase] });
}

export function forgetUnfinished(key: string): void {
  useUnfinishedPurchases.setState({ purchases: allBut(key) });
}

import { runScheduled } from './stack.ts';
import { takeTurn } from './transactions.ts';

/** Brings a change at the vendor fake into our products. Files take turns, or an older list could land last. */
export async function resyncCatalogue(): Promise<void> {
  const endTurn = await takeTurn('catalogue');
  await runScheduled('sync-catalogue').finally(endTurn);
}

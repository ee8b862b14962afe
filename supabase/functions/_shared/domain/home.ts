import type { Category } from './catalogue.ts';
import type { SavedDecoder } from './decoders.ts';
import type { Network } from './phone.ts';
import type { Profile } from './profile.ts';
import { asListed, type Receipt } from './receipt.ts';

export type RecentNumber = { phone: string; network: Network };

/** All that Home and a repeat purchase need, in one request. */
export type HomeSummary = {
  profile: Profile;
  balanceKobo: number;
  unreadCount: number;
  /** The latest five, newest first. */
  transactions: Receipt[];
  recentNumbers: RecentNumber[];
  /** At most ten, soonest due first. */
  decoders: SavedDecoder[];
  feesKobo: Record<Category, number>;
};

const TRANSACTIONS_SHOWN = 5;

/** Home's list with one receipt added or brought up to date. */
export function withLatest(transactions: Receipt[], latest: Receipt): Receipt[] {
  return [asListed(latest), ...transactions.filter(({ id }) => id !== latest.id)]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, TRANSACTIONS_SHOWN);
}

import type { Category } from './catalogue.ts';
import type { Network } from './phone.ts';
import type { Receipt } from './receipt.ts';

export type Profile = {
  id: string;
  fullName: string;
  email: string;
  phone: string;
  status: 'active' | 'deletion_requested';
  hasPin: boolean;
  /** The bcrypt salt, cost included, under which this user's PIN is hashed before it is sent. */
  pinSalt: string;
  pinLockedUntil?: string;
};

export type RecentNumber = { phone: string; network: Network };

/** All that Home and a repeat purchase need, in one request. */
export type HomeSummary = {
  profile: Profile;
  balanceKobo: number;
  unreadCount: number;
  /** The latest five, newest first. */
  transactions: Receipt[];
  recentNumbers: RecentNumber[];
  feesKobo: Record<Category, number>;
};

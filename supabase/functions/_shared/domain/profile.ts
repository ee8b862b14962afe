/** What may still be spent after a PIN reset that closely followed a new password or email. */
export type SpendingCap = { leftKobo: number; until: string };

/** The reference is how any balance is claimed, before the account is removed or after. */
export type Deletion = { dueAt: string; claimReference: string };

export type Profile = {
  id: string;
  fullName: string;
  email: string;
  phone: string;
  status: 'active' | 'deletion_requested';
  /** A code has proved the email, and its owner has yet to give their own name, phone and password. */
  unclaimed?: true;
  hasPin: boolean;
  /** The bcrypt salt, cost included, under which this user's PIN is hashed before it is sent. */
  pinSalt: string;
  pinLockedUntil?: string;
  spendingCap?: SpendingCap;
  deletion?: Deletion;
};

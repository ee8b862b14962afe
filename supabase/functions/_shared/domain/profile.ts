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

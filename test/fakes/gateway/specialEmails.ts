import type { TransferAccount } from '@shikena/domain/funding';

type SpecialEmail = { pattern: string; meaning: string; account: TransferAccount['status'] };

export const ISSUING_SECONDS = 15;

/** An email that holds one of these, such as `name+bvn@example.com`, changes how its account is issued. */
export const SPECIAL_EMAILS: SpecialEmail[] = [
  { pattern: '+bvn@', account: 'needs_identity', meaning: 'Transfer account: needs a BVN or NIN first' },
  { pattern: '+issuing@', account: 'issuing', meaning: `Transfer account: issued after ${ISSUING_SECONDS} seconds` },
  { pattern: '+refused@', account: 'refused', meaning: 'Transfer account: refused' },
];

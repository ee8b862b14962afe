import type { Price } from './order.ts';
import type { SpendingCap } from './profile.ts';

/** Every way in which the server says no: the HTTP status, and words fit to show. A refusal moves no money. */
export const REFUSALS = {
  invalid_request: [400, 'Some details are not right. Check them and try again.'],
  signed_out: [401, 'You have been signed out. Sign in again.'],
  forbidden: [403, 'You do not have access to this.'],
  not_found: [404, 'We could not find that.'],
  wrong_method: [405, 'This request must be a POST.'],
  too_large: [413, 'This request is too large. The limit is 64 kB.'],
  too_many_requests: [429, 'Too many requests. Wait a minute, then try again.'],
  not_configured: [503, 'This service is not available right now. You were not charged.'],

  account_unclaimed: [409, 'Give your name, phone number and password first.'],
  pin_not_set: [409, 'Set your transaction PIN first.'],
  pin_already_set: [409, 'You already have a PIN. To change it, use Reset PIN.'],
  wrong_pin: [403, 'Wrong PIN.'],
  pin_locked: [423, 'Too many wrong PINs. Purchases are locked for 30 minutes.'],
  wrong_password: [403, 'Wrong password.'],
  password_locked: [423, 'Too many wrong passwords. Try again in 30 minutes.'],
  account_closing: [403, 'You asked us to delete this account, so it cannot buy or be funded.'],
  spending_paused: [403, 'Spending from this wallet is paused. Contact support to resume it.'],
  spending_capped: [403, 'Your PIN was reset soon after your sign-in details changed, so spending is limited for now.'],

  insufficient_balance: [402, 'Insufficient balance'],
  price_changed: [409, 'The price has changed. You were not charged.'],
  product_unavailable: [409, 'This is no longer on sale. You were not charged.'],
  repeat_purchase: [409, 'You have just bought this.'],
  key_conflict: [409, 'This payment was already used for a different purchase.'],
  key_closed: [409, 'This purchase was cancelled. You were not charged.'],
  verification_required: [409, 'Verify the number again before you pay.'],
  number_not_found: [404, 'Could not verify number'],
  provider_unavailable: [503, 'We could not reach the provider. The number may be fine, so try again.'],
  gateway_unavailable: [503, 'We could not reach our payment partner. You were not charged.'],

  already_settled: [409, 'This has already been settled.'],
  own_account: [403, 'Another agent must handle your own account.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

/** The facts that let a screen say what to do next. */
type DetailsByCode = {
  wrong_pin: { triesLeft: number };
  pin_locked: { lockedUntil: string };
  wrong_password: { triesLeft: number };
  password_locked: { lockedUntil: string };
  spending_capped: SpendingCap;
  insufficient_balance: { balanceKobo: number };
  price_changed: Price;
  repeat_purchase: { boughtAt: string; pending: boolean };
};

/** What travels as `{error: …}`. */
export type Refusal = {
  [Code in RefusalCode]: { code: Code; message: string } & (Code extends keyof DetailsByCode
    ? { details: DetailsByCode[Code] }
    : { details?: undefined });
}[RefusalCode];

export function isRefusalCode(code: unknown): code is RefusalCode {
  return typeof code === 'string' && Object.hasOwn(REFUSALS, code);
}

type Wordless<Kind> = Kind extends Refusal ? Omit<Kind, 'message'> & { message?: string } : never;

/** An error whose message is fit to show. */
export class Explained extends Error {}

/** A definite no. Any other error leaves the outcome unknown. */
export class Refused extends Explained {
  readonly refusal: Refusal;

  constructor(refusal: Wordless<Refusal>) {
    const message = refusal.message ?? REFUSALS[refusal.code][1];
    super(message);
    this.refusal = { ...refusal, message };
  }
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof Refused && error.refusal.code === code;
}

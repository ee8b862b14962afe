import type { CodeRequest } from '@shikena/domain/credentials';
import { formatRelativeDate, timeText } from './dates';

const A_MINUTE_MS = 60_000;

export const PASSWORD_CHANGED = 'Password changed. Your other devices are signed out.';

export const CODE_TITLES: Record<CodeRequest['purpose'], string> = {
  signUp: 'Confirm your email',
  signIn: 'Sign in with a code',
  reset: 'Reset your password',
};

/** Rounded up, so that a lock has really ended at the time shown. */
function nextMinute(instant: string): number {
  return Math.ceil(Date.parse(instant) / A_MINUTE_MS) * A_MINUTE_MS;
}

export function lockEndText(lockedUntil: string): string {
  return timeText(nextMinute(lockedUntil));
}

/** `2:05 PM tomorrow`. */
export function formatCapEnd(until: string, today: string): string {
  return `${lockEndText(until)} ${formatRelativeDate(nextMinute(until), today).toLowerCase()}`;
}

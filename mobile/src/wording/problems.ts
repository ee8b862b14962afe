import { Explained, Refused } from '@shikena/domain/refusal';
import { counted } from './counted';
import { lockEndText } from './security';

export function problemText(error: Error): string {
  const refusal = error instanceof Refused ? error.refusal : undefined;
  switch (refusal?.code) {
    case 'wrong_password':
      return `Wrong password. ${counted(refusal.details.triesLeft, 'try', 'tries')} left.`;
    case 'password_locked':
      return `Too many wrong passwords. Try again at ${lockEndText(refusal.details.lockedUntil)}.`;
    default:
      return error instanceof Explained ? error.message : 'Something went wrong. Try again in a moment.';
  }
}

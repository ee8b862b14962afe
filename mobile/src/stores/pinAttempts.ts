import { secretStorage } from '../device/secrets';
import { keptStore } from './keptStore';

type PinAttempts = { triesLeft: number | null; lockedUntil: string | null };

/** For display only: the database does the counting and the locking. */
export const usePinAttempts = keptStore<PinAttempts>('pinAttempts', secretStorage, {
  triesLeft: null,
  lockedUntil: null,
});

export function notePinTriesLeft(triesLeft: number | null): void {
  if (triesLeft !== usePinAttempts.getState().triesLeft) usePinAttempts.setState({ triesLeft });
}

export function notePinLock(lockedUntil: string | null): void {
  if (lockedUntil !== usePinAttempts.getState().lockedUntil) usePinAttempts.setState({ lockedUntil, triesLeft: null });
}

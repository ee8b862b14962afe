import { passesPhoneLock } from '../device/phoneLock';
import { useDoor, useSession } from '../stores/session';

export const LOCK_AFTER_MINUTES = 5;

let left: { at: number; uptime: number } | null = null;

export function lockAfterAbsence(inFront: boolean): void {
  if (!inFront) {
    left ??= { at: Date.now(), uptime: performance.now() };
  } else if (left) {
    // The phone's clock can be set back, and its uptime stands still while it sleeps.
    const awayMs = Math.max(Math.abs(Date.now() - left.at), performance.now() - left.uptime);
    if (awayMs >= LOCK_AFTER_MINUTES * 60_000) useDoor.setState({ unlocked: false });
    left = null;
  }
}

export function useLocked(): boolean {
  const unlocked = useDoor((door) => door.unlocked);
  return useSession((session) => session.appLock) && !unlocked;
}

export async function unlock(prompt: string): Promise<boolean> {
  const passed = await passesPhoneLock(prompt);
  if (passed) useDoor.setState({ unlocked: true });
  return passed;
}

/** Asks both ways: to show that the lock works before relying on it, and so that a borrower cannot remove it. */
export async function switchAppLock(appLock: boolean): Promise<void> {
  if (await unlock(`Turn ${appLock ? 'on' : 'off'} app lock`)) await useSession.setState({ appLock });
}

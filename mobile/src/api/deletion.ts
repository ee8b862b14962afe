import type { PasswordCheck } from '@shikena/domain/credentials';
import type { HomeSummary } from '@shikena/domain/home';
import { callDatabase, callFunction } from './calls';
import { amendHome, reloadHome } from './home';

async function takeProfile(change: Promise<Pick<HomeSummary, 'profile'>>): Promise<void> {
  try {
    const changed = await change;
    amendHome(() => changed);
  } finally {
    // The change may have been made even if its reply was lost.
    void reloadHome();
  }
}

export function requestDeletion(check: PasswordCheck): Promise<void> {
  return takeProfile(callFunction('request-deletion', check));
}

export function cancelDeletion(): Promise<void> {
  return takeProfile(callDatabase('cancel_deletion', {}));
}

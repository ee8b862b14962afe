import { plainStorage } from '../device/storage';
import { keptStore } from './keptStore';

export type Appearance = 'system' | 'light' | 'dark';

type Preferences = {
  appearance: Appearance;
  balanceHidden: boolean;
  askedForNotices: boolean;
  pushTokenGivenOut: boolean;
};

/** The phone's own settings, which say nothing of any user and stay through sign-out. */
export const usePreferences = keptStore<Preferences>('preferences', plainStorage, {
  appearance: 'system',
  balanceHidden: false,
  askedForNotices: false,
  pushTokenGivenOut: false,
});

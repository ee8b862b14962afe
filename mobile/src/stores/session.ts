import { create } from 'zustand';
import { secretStorage } from '../device/secrets';
import { keptStore } from './keptStore';

type Session = {
  /** Kept apart from the tokens: Auth cannot say who is signed in without a signal once they have expired. */
  userId: string | null;
  /** The server has said that this account has its PIN, so Home need not wait to hear it again. */
  setUp: boolean;
  /** Signed in by a reset code, with the new password still to choose. */
  owesPassword: boolean;
  /** Kept with the user, so that no failed read can give one without the other. */
  appLock: boolean;
  /** Why the server, and not the user, ended the last sign-in. */
  endedBecause?: string;
};

export const NOBODY: Session = { userId: null, setUp: false, owesPassword: false, appLock: false };

export const useSession = keptStore<Session>('session', secretStorage, NOBODY);

type Door = {
  /** The sign-in is saved, and its screen stays up until the next one is known. */
  entering: boolean;
  /** The app lock has been passed since launch, and since the last long absence. */
  unlocked: boolean;
};

export const useDoor = create<Door>(() => ({ entering: false, unlocked: false }));

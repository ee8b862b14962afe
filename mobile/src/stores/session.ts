import { secretStorage } from '../device/secrets';
import { keptStore } from './keptStore';

type Session = {
  /** Kept apart from the tokens: Auth cannot say who is signed in without a signal once they have expired. */
  userId: string | null;
  /** The server, not the user, ended the last sign-in. */
  endedByServer: boolean;
};

export const useSession = keptStore<Session>('session', secretStorage, { userId: null, endedByServer: false });

import { isRefusal } from '@shikena/domain/refusal';
import { dropSignIn } from '../api/client';
import { homeQuery } from '../api/home';
import { openOfflineCache } from '../api/offlineCache';
import { queryClient } from '../api/queryClient';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { userStores } from '../stores/userStores';

let wipeOfflineCache: (() => Promise<void>) | undefined;

async function openUserData(userId: string): Promise<void> {
  [wipeOfflineCache] = await Promise.all([openOfflineCache(userId), ...userStores.map((store) => store.open(userId))]);
}

/** Reads what the phone has kept. It waits for no request, so Home can be drawn with no signal. */
export async function resumeAccount(): Promise<void> {
  await Promise.all([usePreferences.open(), useSession.open()]);
  const { userId } = useSession.getState();
  if (!userId) return;
  await openUserData(userId);
  void queryClient.prefetchQuery({ ...homeQuery, staleTime: 0 });
}

export async function enterAccount(userId: string): Promise<void> {
  await openUserData(userId);
  // Home's answer decides between Set PIN and Home, so it is awaited while the button still shows progress.
  await queryClient.prefetchQuery(homeQuery);
  await useSession.setState({ userId, endedByServer: false });
}

/** Works with no signal, and leaves nothing of the user on the phone. */
export async function leaveAccount({ endedByServer }: { endedByServer: boolean }): Promise<void> {
  const wiped = Promise.all([dropSignIn(), wipeOfflineCache?.(), ...userStores.map((store) => store.wipe())]);
  await Promise.all([wiped, useSession.setState({ userId: null, endedByServer })]);
}

function leaveIfSignedOut(error: Error): void {
  if (isRefusal(error, 'signed_out') && useSession.getState().userId) void leaveAccount({ endedByServer: true });
}

queryClient.getQueryCache().config.onError = leaveIfSignedOut;
queryClient.getMutationCache().config.onError = leaveIfSignedOut;

import { isRefusal } from '@shikena/domain/refusal';
import { dropSignIn } from '../api/client';
import { homeQuery } from '../api/home';
import { openOfflineCache } from '../api/offlineCache';
import { queryClient } from '../api/queryClient';
import { reportCrashesAs } from '../device/crashReports';
import { notices } from '../device/notices';
import { forgetAwaitedCode, useAwaitedCode } from '../stores/awaitedCode';
import { stopExpectingTransfer } from '../stores/expectedTransfer';
import { usePreferences } from '../stores/preferences';
import { NOBODY, useDoor, useSession } from '../stores/session';
import { userStores } from '../stores/userStores';

let wipeOfflineCache: (() => Promise<void>) | undefined;

async function openUserData(userId: string): Promise<void> {
  reportCrashesAs(userId);
  [wipeOfflineCache] = await Promise.all([openOfflineCache(userId), ...userStores.map((store) => store.open(userId))]);
}

/** Reads what the phone has kept. It waits for no request, so Home can be drawn with no signal. */
export async function resumeAccount(): Promise<void> {
  await Promise.all([usePreferences.open(), useSession.open()]);
  const { userId } = useSession.getState();
  if (!userId) return useAwaitedCode.open();
  // Still open if Android has only rebuilt the window. A second keeper would outlive the sign-out.
  if (!wipeOfflineCache) await openUserData(userId);
  void queryClient.prefetchQuery({ ...homeQuery, staleTime: 0 });
}

type Entry = { userId: string; owesPassword?: boolean; beforeHome?: () => Promise<void> };

export async function enterAccount({ userId, owesPassword = false, beforeHome }: Entry): Promise<void> {
  useDoor.setState({ entering: true });
  try {
    // Saved first: a code works once, and the app may be closed at any moment from here on.
    await useSession.setState({ ...NOBODY, userId, owesPassword }, true);
    await Promise.all([openUserData(userId), forgetAwaitedCode()]);
    await beforeHome?.();
    // Home's answer decides between Set PIN and Home, so it is awaited while the button still shows progress.
    await queryClient.prefetchQuery(homeQuery);
  } finally {
    useDoor.setState({ entering: false });
  }
}

/** Works with no signal, and leaves nothing of the user on the phone. */
export async function leaveAccount({ endedBecause }: { endedBecause?: string } = {}): Promise<void> {
  reportCrashesAs(undefined);
  stopExpectingTransfer();
  void notices.clearTray();
  const wiped = Promise.all([dropSignIn(), wipeOfflineCache?.(), ...userStores.map((store) => store.wipe())]);
  wipeOfflineCache = undefined;
  await Promise.all([wiped, useSession.setState({ ...NOBODY, endedBecause }, true)]);
}

/** A kept answer that crashes a screen would crash it again at every launch. */
export function forgetServerAnswers(): void {
  queryClient.removeQueries();
}

function leaveIfSignedOut(error: Error): void {
  if (isRefusal(error, 'signed_out') && useSession.getState().userId)
    void leaveAccount({ endedBecause: error.message });
}

queryClient.getQueryCache().config.onError = leaveIfSignedOut;
queryClient.getMutationCache().config.onError = leaveIfSignedOut;

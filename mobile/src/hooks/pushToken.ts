import { focusManager, useQuery } from '@tanstack/react-query';
import { register } from '../api/push';
import { queryClient } from '../api/queryClient';
import { notices } from '../device/notices';
import { useNoticeMemory } from '../stores/noticeMemory';
import { usePreferences } from '../stores/preferences';

const PUSH_TOKEN = 'pushToken';

async function registerIfNew(signIn: AbortSignal): Promise<void> {
  const token = (await notices.areAllowed()) && (await notices.pushToken());
  if (!token || token.value === useNoticeMemory.getState().registeredToken) return;
  await notices.prepareTray();
  // A first token can take minutes to come.
  if (signIn.aborted || !focusManager.isFocused()) return;
  // Noted first, since the server may take the token and its reply be lost.
  usePreferences.setState({ pushTokenGivenOut: true });
  await register(token);
  if (!signIn.aborted) useNoticeMemory.setState({ registeredToken: token.value });
}

/** The server never hears of a sign-out made with no signal, and would go on pushing to this phone. */
async function withdrawIfGivenOut(): Promise<void> {
  if (!usePreferences.getState().pushTokenGivenOut || !focusManager.isFocused()) return;
  await notices.withdrawPushToken();
  usePreferences.setState({ pushTokenGivenOut: false });
  await notices.clearTray();
}

/** Looks again on each return to the app and to the signal. It costs a request only when something has changed. */
export function usePushTokenFollowing(userId: string | null): void {
  useQuery({
    queryKey: [PUSH_TOKEN, userId],
    queryFn: ({ signal }) => (userId ? registerIfNew(signal) : withdrawIfGivenOut()).then(() => null),
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}

export async function askForNoticesOnce(): Promise<void> {
  if (usePreferences.getState().askedForNotices) return;
  usePreferences.setState({ askedForNotices: true });
  await notices.askPermission();
  await queryClient.refetchQueries({ queryKey: [PUSH_TOKEN], type: 'active' }, { cancelRefetch: false });
}

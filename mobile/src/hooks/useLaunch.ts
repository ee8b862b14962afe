import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { homeQuery } from '../api/home';
import { quickenPolling } from '../api/polling';
import { queryClient } from '../api/queryClient';
import { watchForeground } from '../device/foreground';
import { watchNetwork } from '../device/network';
import { updateCurrentDay } from '../stores/currentDay';
import { useSession } from '../stores/session';
import { fontFiles } from '../theme/fontFiles';
import { resumeAccount } from './account';
import { lockAfterAbsence } from './appLock';

const DAY_CHECK_INTERVAL_MS = 60_000;

function onNetworkChange(connected: boolean): void {
  // "Connected" may still mean no signal, so where there is a request to try, its reply decides.
  if (!connected || !useSession.getState().userId) onlineManager.setOnline(connected);
  else if (!onlineManager.isOnline() && focusManager.isFocused())
    void queryClient.prefetchQuery({ ...homeQuery, staleTime: 0 });
}

function onForegroundChange(inFront: boolean): void {
  lockAfterAbsence(inFront);
  updateCurrentDay();
  if (inFront) quickenPolling();
  focusManager.setFocused(inFront);
}

/** True once the first screen can be drawn. The splash stays up for that long and no longer. */
export function useLaunch(): boolean {
  const [launched, setLaunched] = useState(false);

  useEffect(() => {
    onlineManager.setEventListener(() => watchNetwork(onNetworkChange));
    focusManager.setEventListener(() => watchForeground(onForegroundChange));
    void Promise.allSettled([loadAsync(fontFiles), resumeAccount()]).then(() => setLaunched(true));
  }, []);

  useEffect(() => {
    const timer = setInterval(updateCurrentDay, DAY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    if (launched) hide();
  }, [launched]);

  return launched;
}

import { useMutation, useQuery } from '@tanstack/react-query';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { phoneHasLock } from '../../device/phoneLock';
import { LOCK_AFTER_MINUTES, switchAppLock } from '../../hooks/appLock';
import { unlessBusy } from '../../hooks/sending';
import { useSession } from '../../stores/session';
import { problemText } from '../../wording/problems';
import { MenuSwitch } from '../Common/Menu';
import { toast } from '../Common/Toasts';

export function AppLockRow(): ReactNode {
  const on = useSession((session) => session.appLock);
  const possible = useQuery({ queryKey: ['phoneHasLock'], queryFn: phoneHasLock, staleTime: 0 }).data;
  const switching = useMutation({ mutationFn: switchAppLock, onError: (error) => toast(problemText(error), 'danger') });
  if (!possible) return null;
  return (
    <MenuSwitch
      icon={FingerprintPattern}
      title="App lock"
      subtitle={`Fingerprint, face or passcode at launch and after ${LOCK_AFTER_MINUTES} minutes away`}
      on={on}
      onSwitch={unlessBusy(switching)}
    />
  );
}

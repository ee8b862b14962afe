import type { Profile } from '@shikena/domain/profile';
import { useEffect } from 'react';
import type { SetUpStep } from '../navigation/signInScreens';
import { useSession } from '../stores/session';

/** What must still happen before this user sees their wallet, if anything. */
export function useSetUpStep(profile: Profile | undefined): SetUpStep | null {
  const setUp = useSession((session) => session.setUp);
  const owesPassword = useSession((session) => session.owesPassword);
  const hasPin = profile?.hasPin;

  useEffect(() => {
    if (hasPin && !setUp) useSession.setState({ setUp: true });
  }, [hasPin, setUp]);

  if (!profile && !setUp) return 'Opening';
  if (profile?.unclaimed) return 'OwnDetails';
  if (owesPassword) return 'NewPassword';
  return hasPin === false ? 'SetPin' : null;
}

import type { ReactNode } from 'react';
import { Awaiting } from '../components/Common/Awaiting';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { AccountSection } from '../components/Profile/AccountSection';
import { IdentityCard } from '../components/Profile/IdentityCard';
import { SecuritySection } from '../components/Profile/SecuritySection';
import { ThisPhoneSection } from '../components/Profile/ThisPhoneSection';
import { useHome } from '../hooks/useHome';

export function MyProfileScreen(): ReactNode {
  const home = useHome();
  return (
    <ScreenFrame title="Profile">
      {home.data ? <IdentityCard profile={home.data.profile} /> : <Awaiting query={home} rows={1} />}
      <SecuritySection />
      <ThisPhoneSection />
      <AccountSection deletion={home.data?.profile.deletion} />
    </ScreenFrame>
  );
}

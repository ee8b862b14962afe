import type { ReactNode } from 'react';
import { Awaiting } from '../components/Common/Awaiting';
import { Menu } from '../components/Common/Menu';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Section } from '../components/Common/Section';
import { IdentityCard } from '../components/Profile/IdentityCard';
import { SecuritySection } from '../components/Profile/SecuritySection';
import { SignOutRow } from '../components/Profile/SignOutRow';
import { ThisPhoneSection } from '../components/Profile/ThisPhoneSection';
import { useHome } from '../hooks/useHome';

export function MyProfileScreen(): ReactNode {
  const home = useHome();
  return (
    <ScreenFrame title="Profile">
      {home.data ? <IdentityCard profile={home.data.profile} /> : <Awaiting query={home} rows={1} />}
      <SecuritySection />
      <ThisPhoneSection />
      <Section title="Account">
        <Menu>
          <SignOutRow />
        </Menu>
      </Section>
    </ScreenFrame>
  );
}

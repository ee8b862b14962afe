import type { ReactNode } from 'react';
import { Awaiting } from '../components/Common/Awaiting';
import { Menu } from '../components/Common/Menu';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Section } from '../components/Common/Section';
import { Segments } from '../components/Common/Segments';
import { IdentityCard } from '../components/Profile/IdentityCard';
import { SignOutRow } from '../components/Profile/SignOutRow';
import { useHome } from '../hooks/useHome';
import { usePreferences, type Appearance } from '../stores/preferences';

const APPEARANCES: Record<Appearance, string> = { light: 'Light', dark: 'Dark', system: 'Auto' };

export function MyProfileScreen(): ReactNode {
  const home = useHome();
  const chosenAppearance = usePreferences((preferences) => preferences.appearance);
  return (
    <ScreenFrame title="Profile">
      {home.data ? <IdentityCard profile={home.data.profile} /> : <Awaiting query={home} rows={1} />}
      <Section title="Appearance">
        <Segments
          label="Appearance"
          options={APPEARANCES}
          value={chosenAppearance}
          onChange={(appearance) => usePreferences.setState({ appearance })}
        />
      </Section>
      <Section title="Account">
        <Menu>
          <SignOutRow />
        </Menu>
      </Section>
    </ScreenFrame>
  );
}

import type { ReactNode } from 'react';
import { usePreferences, type Appearance } from '../../stores/preferences';
import { Section } from '../Common/Section';
import { Segments } from '../Common/Segments';

const APPEARANCES: Record<Appearance, string> = { light: 'Light', dark: 'Dark', system: 'Auto' };

export function ThisPhoneSection(): ReactNode {
  const chosenAppearance = usePreferences((preferences) => preferences.appearance);
  return (
    <Section title="On this phone">
      <Segments
        label="Appearance"
        options={APPEARANCES}
        value={chosenAppearance}
        onChange={(appearance) => usePreferences.setState({ appearance })}
      />
    </Section>
  );
}

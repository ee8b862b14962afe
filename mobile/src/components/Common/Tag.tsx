import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colours';
import { providerColours } from '../../theme/providerColours';
import { radius, space } from '../../theme/tokens';
import { useColours } from '../../theme/useColours';
import { AppText } from './AppText';

function Pill({ label, ground, ink }: { label: string; ground: string; ink: string }): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      <AppText variant="label" style={{ color: ink }}>
        {label}
      </AppText>
    </View>
  );
}

export function Tag({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { wash, ink } = useColours();
  return <Pill label={label} ground={wash[tone]} ink={ink[tone]} />;
}

export function ProviderTag({ code, name }: { code: string; name: string }): ReactNode {
  return <Pill label={name} {...providerColours(code)} />;
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: space.hair, borderRadius: radius.small },
});

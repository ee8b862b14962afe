import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gradients, palette, radius, space } from '../../theme/tokens';

/** The deep emerald card, the same in light and dark. Text on it takes the `onDeep` inks. */
export function DeepCard({ style, children }: ViewProps): ReactNode {
  return (
    <LinearGradient colors={gradients.balance} start={[0, 0]} end={[1, 1]} style={[styles.card, style]}>
      <View style={[styles.ring, styles.outer]} />
      <View style={[styles.ring, styles.inner]} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gutter, borderRadius: radius.hero, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.pill,
    backgroundColor: palette.emerald[400],
    opacity: 0.09,
  },
  outer: { width: 220, right: -80, bottom: -120 },
  inner: { width: 140, right: -40, bottom: -80 },
});

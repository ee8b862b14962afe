import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../../theme/tokens';
import { useColours } from '../../theme/useColours';

export function Backdrop(): ReactNode {
  return (
    <LinearGradient colors={useColours().backdrop} style={styles.wash}>
      <View style={[styles.circle, styles.emerald]} />
      <View style={[styles.circle, styles.orange]} />
      <View style={[styles.circle, styles.amber]} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wash: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill, opacity: 0.07 },
  emerald: { width: 240, top: -50, left: -80, backgroundColor: palette.emerald[500] },
  orange: { width: 170, top: '22%', right: -60, backgroundColor: palette.orange[500] },
  amber: { width: 260, bottom: '6%', left: -70, backgroundColor: palette.amber[500] },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/tokens';

type Props = ViewProps & {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
};

export function Column({ gap = 'md', fill, centred, style, ...rest }: Props & { centred?: boolean }): ReactNode {
  return <View {...rest} style={[gapStyles[gap], fill && styles.fill, centred && styles.centred, style]} />;
}

export function Row({ wrap, spread, style, ...rest }: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return <Column centred {...rest} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

/** Sits in the middle of whatever room a screen has left. */
export function Middle(props: Props): ReactNode {
  return <Column centred {...props} style={styles.middle} />;
}

// Not inline styles: on the web, an inline `gap` overrides a caller's `rowGap`, which wins on the phone.
const gapStyles = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  centred: { alignItems: 'center' },
  middle: { marginVertical: 'auto' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Colours } from '../../theme/colours';
import { typeScale } from '../../theme/tokens';
import { useColours } from '../../theme/useColours';

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  ink?: keyof Colours['ink'];
  centred?: boolean;
  /** Digits of equal width, for money and for numbers that people compare. */
  figures?: boolean;
};

export function AppText({ variant = 'body', ink = 'plain', centred, figures, style, ...rest }: Props): ReactNode {
  const color = useColours().ink[ink];
  return (
    <Text {...rest} style={[styles[variant], { color }, centred && styles.centred, figures && styles.figures, style]} />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  centred: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});

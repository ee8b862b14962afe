import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Colours } from '../../theme/colours';
import { textGrowth, typeScale } from '../../theme/tokens';
import { useColours } from '../../theme/useColours';

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  ink?: keyof Colours['ink'];
  centred?: boolean;
  /** Digits of equal width, for money and for numbers that people compare. */
  figures?: boolean;
  /** Has no room to wrap, so it grows only so far with the phone's text size. */
  tight?: boolean;
};

export function AppText({
  variant = 'body',
  ink = 'plain',
  centred,
  figures,
  tight,
  style,
  ...rest
}: Props): ReactNode {
  const color = useColours().ink[ink];
  const growth = variant === 'amount' ? textGrowth.amount : tight ? textGrowth.tight : undefined;
  return (
    <Text
      {...rest}
      maxFontSizeMultiplier={growth}
      style={[styles[variant], { color }, centred && styles.centred, figures && styles.figures, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  centred: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});

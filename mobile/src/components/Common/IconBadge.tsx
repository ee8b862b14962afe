import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colours';
import { palette, radius, size, type Gradient } from '../../theme/tokens';
import { useColours } from '../../theme/useColours';

const ICON_SIZES = { small: size.icon, medium: 24, large: 32 } as const;

type Props = { icon: LucideIcon; scale?: keyof typeof ICON_SIZES };

export function IconBadge({ icon: Icon, scale = 'small', tone = 'brand' }: Props & { tone?: Tone }): ReactNode {
  const colours = useColours();
  return (
    <View aria-hidden style={[styles.badge, styles[scale], { backgroundColor: colours.wash[tone] }]}>
      <Icon color={colours.ink[tone]} size={ICON_SIZES[scale]} />
    </View>
  );
}

export function GradientBadge({ icon: Icon, scale = 'small', gradient }: Props & { gradient: Gradient }): ReactNode {
  return (
    <LinearGradient aria-hidden colors={gradient} style={[styles.badge, styles[scale]]}>
      <Icon color={palette.slate[950]} size={ICON_SIZES[scale]} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 38, height: 38, borderRadius: radius.small },
  medium: { width: 46, height: 46, borderRadius: radius.control },
  large: { width: 68, height: 68, borderRadius: radius.hero },
});

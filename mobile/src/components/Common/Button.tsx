import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, size, space } from '../../theme/tokens';
import { themedStyles, useColours } from '../../theme/useColours';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

const INKS = { solid: 'onAction', outline: 'brand', link: 'brand', danger: 'danger' } as const;

/** Something that the user can do next. */
export type Action = { label: string; onPress: () => void; icon?: LucideIcon; busy?: boolean; disabled?: boolean };

type Props = Action & {
  look?: keyof typeof INKS;
  /** Shares a row with its neighbours, and takes a line of its own when the text is large. */
  shared?: boolean;
  /** For screen readers, where several buttons have the same label. */
  spokenAs?: string;
};

export function Button({
  label,
  onPress,
  icon: Icon,
  busy,
  disabled,
  look = 'solid',
  shared,
  spokenAs,
}: Props): ReactNode {
  const styles = useStyles();
  const colour = useColours().ink[INKS[look]];
  return (
    <Tappable
      aria-label={spokenAs ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.content, look !== 'link' && styles.box, styles[look], shared && styles.shared]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colour} /> : Icon && <Icon color={colour} size={size.icon} />}
      <AppText variant="strong" ink={INKS[look]} centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: { minHeight: size.control, padding: space.md, borderRadius: radius.card, borderWidth: 1 },
  solid: { backgroundColor: colours.action, borderColor: colours.action },
  outline: { backgroundColor: colours.surface, borderColor: colours.ink.brand },
  danger: { backgroundColor: colours.surface, borderColor: colours.ink.danger },
  link: {},
  shared: { flexGrow: 1, minWidth: '40%' },
  label: { flexShrink: 1 },
}));

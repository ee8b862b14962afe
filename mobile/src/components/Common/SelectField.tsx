import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { radius, size, space } from '../../theme/tokens';
import { themedStyles, useColours } from '../../theme/useColours';
import { AppText } from './AppText';
import { TappableCard } from './Card';
import { FieldNote } from './Field';
import { Column } from './Layout';

type Props = {
  label: string;
  value?: string;
  placeholder: string;
  error?: string;
  icon?: LucideIcon;
  onPress: () => void;
};

/** Looks like a `Field`, and opens something to choose from. */
export function SelectField({ label, value, placeholder, error, icon: Icon = ChevronDown, onPress }: Props): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <TappableCard
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, !!error && styles.refused]}
      >
        <AppText ink={value ? 'plain' : 'muted'} style={styles.value}>
          {value ?? placeholder}
        </AppText>
        <Icon color={colours.ink.muted} size={size.icon} />
      </TappableCard>
      <FieldNote error={error} />
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.md + space.hair,
    borderColor: colours.inputEdge,
    borderRadius: radius.control,
  },
  refused: { borderColor: colours.ink.danger },
  value: { flex: 1 },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Colours } from '../../theme/colours';
import { radius, size } from '../../theme/tokens';
import { themedStyles, useColours } from '../../theme/useColours';
import { Tappable } from './Tappable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  ink?: keyof Colours['ink'];
  /** On a surface of its own, as in a header. */
  raised?: boolean;
  children?: ReactNode;
};

export function IconButton({ icon: Icon, label, onPress, ink = 'plain', raised, children }: Props): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={[styles.button, raised && styles.raised]}>
      <Icon color={colours.ink[ink]} size={size.icon} />
      {children}
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: { alignItems: 'center', borderRadius: radius.control },
  raised: { backgroundColor: colours.surface, borderWidth: 1, borderColor: colours.edge },
}));

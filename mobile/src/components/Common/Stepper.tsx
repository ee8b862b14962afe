import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { radius, size, space } from '../../theme/tokens';
import { themedStyles, useColours } from '../../theme/useColours';
import { counted } from '../../wording/counted';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Tappable } from './Tappable';

type Props = {
  /** What is counted, in the singular: `month` or `PIN`. */
  unit: string;
  value: number;
  most: number;
  onChange: (value: number) => void;
};

/** A small count, from 1 to `most`. */
export function Stepper({ unit, value, most, onChange }: Props): ReactNode {
  const styles = useStyles();
  const colour = useColours().ink.brand;
  const stepTo = (next: number, Icon: typeof Plus, label: string): ReactNode => (
    <Tappable aria-label={label} disabled={next < 1 || next > most} onPress={() => onChange(next)} style={styles.step}>
      <Icon color={colour} size={size.icon} />
    </Tappable>
  );
  return (
    <Row role="group" aria-label={`Number of ${unit}s`} style={styles.track}>
      {stepTo(value - 1, Minus, `Fewer ${unit}s`)}
      <AppText aria-live="polite" variant="strong" centred style={styles.count}>
        {counted(value, unit)}
      </AppText>
      {stepTo(value + 1, Plus, `More ${unit}s`)}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    padding: space.xs,
    backgroundColor: colours.surface,
    borderColor: colours.edge,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  step: { alignItems: 'center', backgroundColor: colours.wash.brand, borderRadius: radius.control },
  count: { flex: 1 },
}));

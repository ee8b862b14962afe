import type { ReactNode } from 'react';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Tappable } from './Tappable';

type Props<Value extends string> = {
  label: string;
  /** Each choice's words, in the order shown. */
  options: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <AppText variant="label" ink={option === value ? 'onAction' : 'muted'} centred>
            {options[option]}
          </AppText>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    gap: 0,
    padding: space.hair,
    backgroundColor: colours.surface,
    borderColor: colours.edge,
    borderWidth: 1,
    borderRadius: radius.hero + 1,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.xs, borderRadius: radius.pill },
  chosen: { backgroundColor: colours.action },
}));

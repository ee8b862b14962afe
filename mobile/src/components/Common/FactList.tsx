import type { ReactNode } from 'react';
import { space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import type { Fact } from '../../wording/facts';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Column role="list" gap="sm">
      {facts.map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
    </Column>
  );
}

function FactRow({ label, value, sum }: Fact): ReactNode {
  const styles = useStyles();
  const hasWords = /[a-z]/.test(value);
  const isMultiWord = hasWords && value.includes(' ');
  return (
    <Row accessible role="listitem" wrap style={[styles.row, sum && styles.sum]}>
      <AppText variant={sum ? 'strong' : 'body'} ink={sum ? 'plain' : 'muted'}>
        {label}
      </AppText>
      <AppText variant="strong" figures={!hasWords} style={[styles.value, isMultiWord && styles.multiWordValue]}>
        {value}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { alignItems: 'flex-start', rowGap: 0 },
  sum: { paddingTop: space.sm, borderTopColor: colours.edge, borderTopWidth: 1 },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', textAlign: 'right' },
  // Wraps beside the label. Any other value that overflows, such as a reference, moves to the next line unbroken.
  multiWordValue: { flexBasis: '50%' },
}));

import type { ReactNode } from 'react';
import { space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import type { Fact } from '../../wording/facts';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  const styles = useStyles();
  return (
    <Column role="list" gap="sm">
      {facts.map(({ label, value, sum }) => (
        <Row key={label} accessible role="listitem" wrap style={[styles.fact, sum && styles.sum]}>
          <AppText variant={sum ? 'strong' : 'body'} ink={sum ? 'plain' : 'muted'}>
            {label}
          </AppText>
          <AppText variant="strong" figures={!/[a-z]/.test(value)} style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  fact: { alignItems: 'flex-start', rowGap: 0 },
  sum: { paddingTop: space.sm, borderTopColor: colours.edge, borderTopWidth: 1 },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', textAlign: 'right' },
}));

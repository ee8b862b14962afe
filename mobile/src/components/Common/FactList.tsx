import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import type { Fact } from '../../wording/facts';
import { AppText } from './AppText';
import { Column } from './Layout';

export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  const styles = useStyles();
  return (
    <Column role="list" gap="sm">
      {facts.map(({ label, value, sum }) => (
        <View key={label} accessible role="listitem" style={[styles.row, sum && styles.sum]}>
          <AppText variant={sum ? 'strong' : 'body'} ink={sum ? 'plain' : 'muted'}>
            {label}
          </AppText>
          <AppText
            variant="strong"
            figures={!/[a-z]/.test(value)}
            style={[styles.value, value.includes(' ') && styles.multiWordValue]}
          >
            {value}
          </AppText>
        </View>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.md },
  sum: { paddingTop: space.sm, borderTopColor: colours.edge, borderTopWidth: 1 },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', textAlign: 'right' },
  // Wraps beside the label. A value with no space, such as a reference, moves to the next line unbroken.
  multiWordValue: { flexBasis: '55%' },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { Card } from './Card';
import { Column, Row } from './Layout';

export function SkeletonRows({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Row>
            <View style={[styles.bone, styles.icon]} />
            <Column fill gap="sm">
              <View style={[styles.bone, styles.longLine]} />
              <View style={[styles.bone, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { padding: space.md },
  bone: { backgroundColor: colours.edge, borderRadius: radius.small },
  icon: { width: 38, height: 38 },
  longLine: { width: '70%', height: 12 },
  shortLine: { width: '40%', height: 10 },
}));

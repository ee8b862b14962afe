import type { ComponentProps, ReactNode } from 'react';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { Column } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

export function Card({ style, ...rest }: ComponentProps<typeof Column>): ReactNode {
  const styles = useStyles();
  return <Column {...rest} style={[styles.surface, styles.padded, style]} />;
}

export function TappableCard({ style, ...rest }: TappableProps): ReactNode {
  return <Tappable {...rest} style={[useStyles().surface, style]} />;
}

const useStyles = themedStyles((colours) => ({
  surface: {
    backgroundColor: colours.surface,
    borderColor: colours.edge,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.gutter },
}));

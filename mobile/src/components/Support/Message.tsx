import type { TicketMessage } from '@shikena/domain/ticket';
import type { ReactNode } from 'react';
import { useCurrentDay } from '../../stores/currentDay';
import { space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { formatRelativeDateTime } from '../../wording/dates';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';

export function Message({ message: { author, body, createdAt } }: { message: TicketMessage }): ReactNode {
  const styles = useStyles();
  const today = useCurrentDay();
  return (
    <Card gap="xs" style={[styles.bubble, styles[author]]}>
      <AppText selectable>{body}</AppText>
      <AppText variant="caption" ink="muted">
        {author === 'agent' ? 'Shikena support' : 'You'} · {formatRelativeDateTime(createdAt, today)}
      </AppText>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  bubble: { maxWidth: '88%', padding: space.md },
  agent: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs, backgroundColor: colours.wash.brand },
}));

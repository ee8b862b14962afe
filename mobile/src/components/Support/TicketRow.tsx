import { useNavigation } from '@react-navigation/native';
import type { Ticket, TicketStatus } from '@shikena/domain/ticket';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentDay } from '../../stores/currentDay';
import type { Tone } from '../../theme/colours';
import { space } from '../../theme/tokens';
import { formatRelativeDateTime } from '../../wording/dates';
import { AppText } from '../Common/AppText';
import { TappableCard } from '../Common/Card';
import { Row } from '../Common/Layout';
import { Tag } from '../Common/Tag';

export const TICKET_TAGS: Record<TicketStatus, { label: string; tone: Tone }> = {
  open: { label: 'Waiting for us', tone: 'warning' },
  answered: { label: 'Answered', tone: 'brand' },
  closed: { label: 'Closed', tone: 'muted' },
};

export function TicketRow({ ticket: { id, subject, status, latest } }: { ticket: Ticket }): ReactNode {
  const navigation = useNavigation();
  const today = useCurrentDay();
  return (
    <TappableCard onPress={() => navigation.navigate('Ticket', { id })} style={styles.ticket}>
      <AppText variant="strong" numberOfLines={2}>
        {subject}
      </AppText>
      <AppText ink="muted" numberOfLines={2}>
        {latest.author === 'agent' ? 'Support' : 'You'}: {latest.excerpt}
      </AppText>
      <Row spread wrap gap="sm">
        <Tag {...TICKET_TAGS[status]} />
        <AppText variant="caption" ink="muted">
          {formatRelativeDateTime(latest.createdAt, today)}
        </AppText>
      </Row>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: space.xs, paddingVertical: space.md, paddingHorizontal: space.gutter },
});

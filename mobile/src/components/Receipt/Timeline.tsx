import type { OrderReceipt } from '@shikena/domain/receipt';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colours';
import { radius, space } from '../../theme/tokens';
import { themedStyles, useColours } from '../../theme/useColours';
import { timeText } from '../../wording/dates';
import { AppText } from '../Common/AppText';
import { Column, Row } from '../Common/Layout';

/** A step with no tone has not been reached. */
type Step = { title: string; detail: string; tone?: Tone };

function stepsOf({ status, providerName, createdAt, settledAt }: OrderReceipt): Step[] {
  const paid: Step = { title: 'Paid', detail: timeText(createdAt), tone: 'success' };
  const sent: Step = { title: 'Sent', detail: `To ${providerName}`, tone: 'success' };
  if (settledAt) {
    return [
      paid,
      sent,
      { title: status === 'refunded' ? 'Refunded' : 'Delivered', detail: timeText(settledAt), tone: 'success' },
    ];
  }
  return status === 'processing'
    ? [paid, { ...sent, title: 'Sending', tone: 'warning' }, { title: 'Delivery', detail: 'Next' }]
    : [paid, sent, { title: 'Delivery', detail: 'Waiting', tone: 'warning' }];
}

export function Timeline({ order }: { order: OrderReceipt }): ReactNode {
  const styles = useStyles();
  const { fill } = useColours();
  return (
    <Row role="list" aria-label="Progress" gap="xs" style={styles.timeline}>
      {stepsOf(order).map(({ title, detail, tone }) => (
        <Column key={title} accessible role="listitem" fill gap="hair">
          <View style={[styles.bar, tone && { backgroundColor: fill[tone] }]} />
          <AppText variant="label" centred tight>
            {title}
          </AppText>
          <AppText variant="caption" ink="muted" centred tight>
            {detail}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  timeline: { alignItems: 'flex-start' },
  bar: { height: space.xs, marginBottom: space.xs, backgroundColor: colours.edge, borderRadius: radius.pill },
}));

import { formatNairaShort } from '@shikena/domain/money';
import { sumOf, type Receipt } from '@shikena/domain/receipt';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRecipientName } from '../../hooks/useContacts';
import { useOpenReceipt } from '../../hooks/useOpenReceipt';
import { useCurrentDay } from '../../stores/currentDay';
import { gradients, space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { formatTimeOrDate } from '../../wording/dates';
import { recipientText, transactionTitle } from '../../wording/purchases';
import { statusOf } from '../../wording/statuses';
import { AppText } from '../Common/AppText';
import { TappableCard } from '../Common/Card';
import { IconBadge } from '../Common/IconBadge';
import { Column, Row } from '../Common/Layout';
import { SERVICE_LOOKS } from './serviceLooks';

const NO_BREAK = '\u00a0';

/** Money that never left, or never came, has no sign. */
function signOf({ kind, status }: Receipt): '+' | '−' | '' {
  if (kind === 'funding') return status === 'success' ? '+' : '';
  return status === 'refunded' ? '' : '−';
}

type Props = {
  receipt: Receipt;
  formatTimestamp?: (createdAt: string, today: string) => string;
  onPress?: (receipt: Receipt) => void;
};

/** Opens its receipt, unless told what else to do. */
export function TransactionRow({ receipt, formatTimestamp = formatTimeOrDate, onPress }: Props): ReactNode {
  const openReceipt = useOpenReceipt();
  const today = useCurrentDay();
  const isOrder = receipt.kind === 'order';
  const savedName = useRecipientName(isOrder ? receipt : undefined);
  const party = isOrder ? (savedName ?? recipientText(receipt)) : `By ${receipt.channel}`;
  const status = statusOf(receipt);
  const sign = signOf(receipt);
  const [line, stretch] = useLargeText() ? [styles.stacked] : [styles.line, styles.stretch];
  return (
    <TappableCard onPress={() => (onPress ?? openReceipt)(receipt)}>
      <LinearGradient colors={gradients.rowEdge} style={styles.edge} />
      <Row style={styles.content}>
        <IconBadge icon={SERVICE_LOOKS[isOrder ? receipt.category : 'funding'].icon} />
        <Column fill gap="hair">
          <Row gap="sm" style={line}>
            <AppText variant="strong" numberOfLines={2} style={stretch}>
              {transactionTitle(receipt)}
            </AppText>
            <AppText variant="strong" ink={sign === '+' ? 'success' : sign ? 'plain' : 'muted'} figures>
              {sign + formatNairaShort(sumOf(receipt))}
            </AppText>
          </Row>
          <Row gap="sm" style={line}>
            <AppText variant="caption" ink="muted" numberOfLines={2} style={stretch}>
              {[party, formatTimestamp(receipt.createdAt, today).replace(' ', NO_BREAK)].filter(Boolean).join(' · ')}
            </AppText>
            <AppText variant="caption" ink={status.tone}>
              {status.word}
            </AppText>
          </Row>
        </Column>
      </Row>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  content: { gap: space.sm + space.hair, padding: space.md, paddingLeft: space.md + space.hair },
  line: { alignItems: 'flex-start' },
  stretch: { flex: 1 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
});

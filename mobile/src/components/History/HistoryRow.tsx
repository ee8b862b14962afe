import { lagosDay } from '@shikena/domain/lagosTime';
import type { Receipt } from '@shikena/domain/receipt';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentDay } from '../../stores/currentDay';
import { space } from '../../theme/tokens';
import { formatRelativeDate, timeText } from '../../wording/dates';
import { AppText } from '../Common/AppText';
import { Column } from '../Common/Layout';
import { TransactionRow } from '../Services/TransactionRow';

/** The first row of each day carries that day's heading. */
export const HistoryRow = memo(function HistoryRow({
  receipt,
  above,
}: {
  receipt: Receipt;
  above?: Receipt;
}): ReactNode {
  const today = useCurrentDay();
  const startsDay = !above || lagosDay(above.createdAt) !== lagosDay(receipt.createdAt);
  return (
    <Column gap="sm">
      {startsDay && (
        <AppText role="heading" aria-level={2} variant="heading" style={styles.day}>
          {formatRelativeDate(receipt.createdAt, today)}
        </AppText>
      )}
      <TransactionRow receipt={receipt} formatTimestamp={timeText} />
    </Column>
  );
});

const styles = StyleSheet.create({ day: { marginTop: space.sm } });

import { formatNaira } from '@shikena/domain/money';
import { sumOf, type Receipt } from '@shikena/domain/receipt';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { useColours } from '../../theme/useColours';
import { statusOf } from '../../wording/statuses';
import { AppText } from '../Common/AppText';
import { Column } from '../Common/Layout';

const ICONS: Record<Receipt['status'], LucideIcon> = {
  success: Check,
  processing: Clock,
  pending: Clock,
  held: Clock,
  refunded: Undo2,
  failed: X,
  expired: X,
};

type Props = { receipt: Receipt; headline: string; explanation?: string };

export function Verdict({ receipt, headline, explanation }: Props): ReactNode {
  const colours = useColours();
  const fill = colours.fill[statusOf(receipt).tone];
  const Icon = ICONS[receipt.status];
  return (
    <Column role="status" aria-live="polite" centred gap="xs">
      <View aria-hidden style={[styles.halo, { backgroundColor: `${fill}26` }]}>
        <View style={[styles.disc, { backgroundColor: fill }]}>
          <Icon color={colours.solid} size={28} strokeWidth={3} />
        </View>
      </View>
      <AppText variant="amount" figures>
        {formatNaira(sumOf(receipt))}
      </AppText>
      <AppText role="heading" aria-level={2} variant="heading" centred>
        {headline}
      </AppText>
      {explanation && (
        <AppText ink="muted" centred>
          {explanation}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  halo: { marginBottom: space.xs, padding: space.sm, borderRadius: radius.pill },
  disc: { padding: space.md, borderRadius: radius.pill },
});

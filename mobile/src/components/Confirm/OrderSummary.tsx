import { purchaseOf, type Draft } from '@shikena/domain/draft';
import { formatNaira } from '@shikena/domain/money';
import type { ReactNode } from 'react';
import { useRecipientName } from '../../hooks/useContacts';
import { purchaseFacts } from '../../wording/facts';
import { purchaseTitle } from '../../wording/purchases';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { FactList } from '../Common/FactList';
import { GradientBadge } from '../Common/IconBadge';
import { Column, Row } from '../Common/Layout';
import { SERVICE_LOOKS } from '../Services/serviceLooks';

export function OrderSummary({ draft, balanceKobo }: { draft: Draft; balanceKobo: number }): ReactNode {
  const purchase = purchaseOf(draft);
  const facts = purchaseFacts(purchase, useRecipientName(purchase));
  return (
    <Card>
      <Row>
        <GradientBadge {...SERVICE_LOOKS[purchase.category]} />
        <Column fill>
          <AppText variant="large">{purchaseTitle(purchase)}</AppText>
        </Column>
      </Row>
      <FactList facts={[...facts, { label: 'Wallet balance', value: formatNaira(balanceKobo) }]} />
    </Card>
  );
}

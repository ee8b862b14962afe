import { useNavigation } from '@react-navigation/native';
import { purchaseOf, repeatsAmong, type Draft } from '@shikena/domain/draft';
import { formatNairaShort } from '@shikena/domain/money';
import type { Receipt } from '@shikena/domain/receipt';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRecipientName } from '../../hooks/useContacts';
import { space } from '../../theme/tokens';
import { purchaseTitle, recipientText } from '../../wording/purchases';
import { AppText } from '../Common/AppText';
import { TappableCard } from '../Common/Card';
import { Strip } from '../Common/Chip';
import { Row } from '../Common/Layout';
import { Section } from '../Common/Section';
import { ProviderTag } from '../Common/Tag';

function RepeatCard({ draft, disabled }: { draft: Draft; disabled: boolean }): ReactNode {
  const navigation = useNavigation();
  const purchase = purchaseOf(draft);
  const price = formatNairaShort(purchase.amountKobo);
  const recipient = [recipientText(purchase), useRecipientName(purchase)].filter(Boolean).join(' · ');
  return (
    <TappableCard
      aria-label={`Buy again: ${price} ${purchaseTitle(purchase)} for ${recipient}`}
      disabled={disabled}
      onPress={() => navigation.navigate('Confirm', { draft })}
      style={styles.card}
    >
      <Row gap="sm">
        <ProviderTag code={purchase.provider} name={purchase.providerName} />
        <AppText variant="strong" figures numberOfLines={1} style={styles.item}>
          {price} {purchase.productName}
        </AppText>
      </Row>
      <AppText variant="caption" ink="muted" figures numberOfLines={1}>
        {recipient}
      </AppText>
    </TappableCard>
  );
}

export function BuyAgain({ transactions, disabled }: { transactions: Receipt[]; disabled: boolean }): ReactNode {
  const drafts = repeatsAmong(transactions);
  if (drafts.length === 0) return null;
  return (
    <Section title="Buy again">
      <Strip>
        {drafts.map((draft) => (
          <RepeatCard key={JSON.stringify(draft.item)} draft={draft} disabled={disabled} />
        ))}
      </Strip>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: 280, gap: space.xs, padding: space.md },
  item: { flexShrink: 1 },
});

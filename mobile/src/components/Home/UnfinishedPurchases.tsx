import { useIsFocused, useNavigation } from '@react-navigation/native';
import { purchaseOf } from '@shikena/domain/draft';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { outcomeQuery } from '../../api/orders';
import { forgetUnfinished, useUnfinishedPurchases, type UnfinishedPurchase } from '../../stores/unfinishedPurchases';
import { purchaseTitle, recipientText } from '../../wording/purchases';
import { Callout } from '../Common/Callout';

function Unfinished({ purchase: { key, draft } }: { purchase: UnfinishedPurchase }): ReactNode {
  const navigation = useNavigation();
  const outcome = useQuery(outcomeQuery(key)).data;
  const what = [purchaseTitle(purchaseOf(draft)), recipientText(purchaseOf(draft))].filter(Boolean).join(' for ');

  useEffect(() => {
    if (!outcome || outcome === 'not_charged') return;
    forgetUnfinished(key);
    navigation.navigate('Receipt', { id: outcome.id, justPaid: true });
  }, [outcome, key, navigation]);

  function tryAgain(): void {
    forgetUnfinished(key);
    navigation.navigate('Confirm', { draft });
  }

  if (outcome !== 'not_charged') {
    return <Callout busy tone="muted" title="Checking your order" message={`${what}. Do not buy it again yet.`} />;
  }
  return (
    <Callout
      tone="brand"
      title="You were not charged"
      message={`Your order of ${what} did not go through.`}
      actions={[
        { label: 'Try again', onPress: tryAgain },
        { label: 'Dismiss', onPress: () => forgetUnfinished(key) },
      ]}
    />
  );
}

/** Finds out what became of each purchase that a crash, a lost signal or the Back button cut short. */
export function UnfinishedPurchases(): ReactNode {
  const { purchases } = useUnfinishedPurchases();
  // Asking closes the key, so it waits until no Confirm is in front, still sending.
  return useIsFocused() && purchases.map((purchase) => <Unfinished key={purchase.key} purchase={purchase} />);
}

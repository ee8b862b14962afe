import { useNavigation } from '@react-navigation/native';
import type { Receipt } from '@shikena/domain/receipt';
import type { ReactNode } from 'react';
import { Section } from '../Common/Section';
import { NoTransactions } from '../Services/NoTransactions';
import { TransactionRow } from '../Services/TransactionRow';

export function LatestTransactions({ transactions }: { transactions: Receipt[] }): ReactNode {
  const navigation = useNavigation();
  const seeAll = { label: 'See all', onPress: (): void => navigation.navigate('Tabs', { screen: 'History' }) };
  return (
    <Section title="Recent transactions" action={transactions.length > 0 ? seeAll : undefined}>
      {transactions.map((receipt) => (
        <TransactionRow key={receipt.id} receipt={receipt} />
      ))}
      {transactions.length === 0 && <NoTransactions />}
    </Section>
  );
}

import { formatNairaShort } from '@shikena/domain/money';
import { sumOf, type Receipt } from '@shikena/domain/receipt';
import { useState, type ReactNode } from 'react';
import { useHome } from '../../hooks/useHome';
import { transactionTitle } from '../../wording/purchases';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { SelectField } from '../Common/SelectField';
import { Sheet } from '../Common/Sheet';
import { TransactionRow } from '../Services/TransactionRow';

type Props = { chosen?: Receipt; onChange: (receipt?: Receipt) => void };

export function TransactionField({ chosen, onChange }: Props): ReactNode {
  const latest = useHome().data?.transactions ?? [];
  const [choosing, setChoosing] = useState(false);

  function choose(receipt?: Receipt): void {
    onChange(receipt);
    setChoosing(false);
  }

  return (
    <>
      <SelectField
        label="Transaction (optional)"
        value={chosen && `${transactionTitle(chosen)}, ${formatNairaShort(sumOf(chosen))}`}
        placeholder="None"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="Which transaction?" onClose={() => setChoosing(false)}>
          {latest.map((receipt) => (
            <TransactionRow key={receipt.id} receipt={receipt} onPress={choose} />
          ))}
          <AppText variant="caption" ink="muted">
            For an older one, open its receipt in History and tap Report a problem.
          </AppText>
          <Button look="outline" label="Not about a transaction" onPress={choose} />
        </Sheet>
      )}
    </>
  );
}

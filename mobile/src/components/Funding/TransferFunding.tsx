import type { TransferAccount } from '@shikena/domain/funding';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { transferAccountQuery } from '../../api/funding';
import { useTransferWatch } from '../../hooks/useFunding';
import { expectTransfer } from '../../stores/expectedTransfer';
import { AppText } from '../Common/AppText';
import { Awaiting } from '../Common/Awaiting';
import { Callout } from '../Common/Callout';
import { Card } from '../Common/Card';
import { CopyableValue } from '../Common/CopyableValue';
import { FactList } from '../Common/FactList';
import { IdentityForm } from './IdentityForm';

type ReadyAccount = Extract<TransferAccount, { status: 'ready' }>;

function AccountCard({ account, forOrder }: { account: ReadyAccount; forOrder: boolean }): ReactNode {
  useTransferWatch(forOrder);
  return (
    <>
      <Card gap="gutter">
        <CopyableValue
          label="Account number"
          value={account.accountNumber}
          copyLabel="Copy account number"
          onCopy={expectTransfer}
        />
        <FactList
          facts={[
            { label: 'Bank', value: account.bankName },
            { label: 'Account name', value: account.accountName },
          ]}
        />
      </Card>
      <AppText ink="muted" centred>
        This account is yours alone. Send any amount to it from your bank, and your balance updates by itself.
      </AppText>
    </>
  );
}

export function TransferFunding({ forOrder, onUseCard }: { forOrder: boolean; onUseCard: () => void }): ReactNode {
  const account = useQuery(transferAccountQuery);
  const actions = [{ label: 'Pay by card instead', onPress: onUseCard }];

  switch (account.data?.status) {
    case undefined:
      return <Awaiting query={account} rows={2} />;
    case 'ready':
      return <AccountCard account={account.data} forOrder={forOrder} />;
    case 'needs_identity':
      return <IdentityForm />;
    case 'issuing':
      return (
        <Callout
          busy
          tone="muted"
          title="Your account is being issued"
          message="The bank usually takes a few minutes. It will appear here by itself."
          actions={actions}
        />
      );
    case 'refused':
      return (
        <>
          <Callout
            tone="warning"
            title="The bank did not issue an account"
            message="The name on your BVN or NIN must match your name here."
            actions={actions}
          />
          <IdentityForm />
        </>
      );
  }
}

import { FUNDING_RANGE, fundingToCover } from '@shikena/domain/funding';
import { formatNairaShort } from '@shikena/domain/money';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { AmountField } from '../components/Common/AmountField';
import { Callout } from '../components/Common/Callout';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Segments } from '../components/Common/Segments';
import { Submit } from '../components/Common/Submit';
import { TransferFunding } from '../components/Funding/TransferFunding';
import { useAmountForm } from '../hooks/useAmountForm';
import { useCardFunding } from '../hooks/useFunding';
import { useOnline } from '../hooks/useOnline';
import type { ScreenProps } from '../navigation/routes';

const CHANNELS = { card: 'Debit card', transfer: 'Bank transfer' } as const;
const QUICK_AMOUNTS_KOBO = [500_00, 1_000_00, 2_000_00, 5_000_00, 10_000_00, 20_000_00];

export function FundScreen({ route }: ScreenProps<'Fund'>): ReactNode {
  const shortfallKobo = route.params?.shortfallKobo;
  const forOrder = shortfallKobo !== undefined;
  const online = useOnline();
  const [channel, setChannel] = useState<keyof typeof CHANNELS>('card');
  const amount = useAmountForm(FUNDING_RANGE, forOrder ? fundingToCover(shortfallKobo) : undefined);
  const card = useCardFunding(forOrder);
  const payByCard = amount.handleSubmit((request) => !card.isPending && card.mutate(request));

  return (
    <ScreenFrame
      title="Fund wallet"
      footer={
        channel === 'card' && (
          <Submit icon={CreditCard} label="Pay by card" sending={card} disabled={!online} onPress={payByCard} />
        )
      }
    >
      {forOrder && (
        <Callout tone="brand" message={`Add ${formatNairaShort(shortfallKobo)} or more to finish your order.`} />
      )}
      <Segments label="How to pay" options={CHANNELS} value={channel} onChange={setChannel} />
      {channel === 'card' ? (
        <>
          <AmountField form={amount} quickAmountsKobo={QUICK_AMOUNTS_KOBO} onSubmit={payByCard} />
          <Callout
            tone="muted"
            icon={ShieldCheck}
            title="We never see your card"
            message="You pay on our partner’s secure page, and all of it reaches your wallet."
          />
        </>
      ) : (
        <TransferFunding forOrder={forOrder} onUseCard={() => setChannel('card')} />
      )}
    </ScreenFrame>
  );
}

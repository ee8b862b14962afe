import { nameChangeIn } from '@shikena/domain/decoders';
import type { Draft } from '@shikena/domain/draft';
import type { HomeSummary } from '@shikena/domain/home';
import { useState, type ReactNode } from 'react';
import { Awaiting } from '../components/Common/Awaiting';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { NameQuestion } from '../components/Confirm/NameQuestion';
import { OrderSummary } from '../components/Confirm/OrderSummary';
import { Payment } from '../components/Confirm/Payment';
import { useCheckout } from '../hooks/useCheckout';
import { useHome } from '../hooks/useHome';
import type { ScreenProps } from '../navigation/routes';

function Confirmation({ draft, home }: { draft: Draft; home: HomeSummary }): ReactNode {
  const checkout = useCheckout(draft, home);
  // Judged once, so that the question can never cut in while the order is being sent.
  const [nameChange] = useState(() => nameChangeIn(draft, home.decoders));
  const footer = (
    <NameQuestion change={nameChange}>
      <Payment checkout={checkout} />
    </NameQuestion>
  );
  return (
    <ScreenFrame title="Confirm" footer={footer}>
      <OrderSummary draft={checkout.draft} balanceKobo={home.balanceKobo} />
    </ScreenFrame>
  );
}

export function ConfirmScreen({ route }: ScreenProps<'Confirm'>): ReactNode {
  const home = useHome();
  if (home.data) return <Confirmation draft={route.params.draft} home={home.data} />;
  return (
    <ScreenFrame title="Confirm">
      <Awaiting query={home} />
    </ScreenFrame>
  );
}

import type { ReactNode } from 'react';
import { Awaiting } from '../components/Common/Awaiting';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { BalanceCard } from '../components/Home/BalanceCard';
import { BuyAgain } from '../components/Home/BuyAgain';
import { DeletionWarning } from '../components/Home/DeletionWarning';
import { DueDecoders } from '../components/Home/DueDecoders';
import { HomeHeader } from '../components/Home/HomeHeader';
import { HomePoller } from '../components/Home/HomePoller';
import { LatestTransactions } from '../components/Home/LatestTransactions';
import { SavedDecodersLink } from '../components/Home/SavedDecodersLink';
import { ServiceTiles } from '../components/Home/ServiceTiles';
import { StaleWarning } from '../components/Home/StaleWarning';
import { UnfinishedPurchases } from '../components/Home/UnfinishedPurchases';
import { useHome } from '../hooks/useHome';
import { useOnline } from '../hooks/useOnline';

export function HomeScreen(): ReactNode {
  const home = useHome();
  const ready = useOnline() && home.data !== undefined;
  const deletion = home.data?.profile.deletion;
  return (
    <ScreenFrame header={<HomeHeader home={home.data} />} onRefresh={home.refetch}>
      <HomePoller />
      <StaleWarning home={home} />
      <DeletionWarning deletion={deletion} />
      <BalanceCard balanceKobo={home.data?.balanceKobo} canFund={ready && !deletion} />
      <UnfinishedPurchases />
      <ServiceTiles disabled={!ready} />
      {home.data ? (
        <>
          <DueDecoders decoders={home.data.decoders} disabled={!ready} />
          <BuyAgain transactions={home.data.transactions} disabled={!ready} />
          <SavedDecodersLink decoders={home.data.decoders} />
          <LatestTransactions transactions={home.data.transactions} />
        </>
      ) : (
        <Awaiting query={home} rows={3} />
      )}
    </ScreenFrame>
  );
}

import type { ReactNode } from 'react';
import { Awaiting } from '../components/Common/Awaiting';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { DeletionForm } from '../components/Profile/DeletionForm';
import { DeletionUnderWay } from '../components/Profile/DeletionUnderWay';
import { useHome } from '../hooks/useHome';

const TITLE = 'Delete account';

export function DeleteAccountScreen(): ReactNode {
  const home = useHome();
  if (!home.data) {
    return (
      <ScreenFrame title={TITLE}>
        <Awaiting query={home} />
      </ScreenFrame>
    );
  }
  const { balanceKobo, profile } = home.data;
  return profile.deletion ? (
    <DeletionUnderWay title={TITLE} deletion={profile.deletion} balanceKobo={balanceKobo} />
  ) : (
    <DeletionForm title={TITLE} balanceKobo={balanceKobo} />
  );
}

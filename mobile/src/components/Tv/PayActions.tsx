import { useNavigation } from '@react-navigation/native';
import type { Decoder } from '@shikena/domain/decoders';
import { renewalChoice } from '@shikena/domain/tvChoices';
import type { Verification } from '@shikena/domain/verification';
import type { ReactNode } from 'react';
import { useOpenConfirm } from '../../hooks/useOpenConfirm';
import { renewLabel } from '../../wording/decoders';
import { Button } from '../Common/Button';

/** The ways to pay for a verified decoder. Renew comes first. */
export function PayActions({ decoder, verification }: { decoder: Decoder; verification: Verification }): ReactNode {
  const navigation = useNavigation();
  const openConfirm = useOpenConfirm();
  const renewal = renewalChoice(decoder, verification);
  const openList = (): void => navigation.navigate('Bouquets', { decoder });
  if (!renewal) return <Button label="Choose bouquet" onPress={openList} />;
  return (
    <>
      <Button label={renewLabel(renewal.amountKobo)} onPress={() => openConfirm(renewal)} />
      <Button look="outline" label="Change bouquet or period" onPress={openList} />
    </>
  );
}

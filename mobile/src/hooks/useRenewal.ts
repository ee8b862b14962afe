import { useNavigation } from '@react-navigation/native';
import { isNearlyDue, type SavedDecoder } from '@shikena/domain/decoders';
import { renewalChoice } from '@shikena/domain/tvChoices';
import { decoderRequest, type Verification } from '@shikena/domain/verification';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { verificationQuery } from '../api/verification';
import { useOpenConfirm } from './useOpenConfirm';

/** One tap: verifies the decoder afresh, then opens Confirm, or the list if Verify gave no amount. */
export function useRenewal(decoder: SavedDecoder): UseMutationResult<Verification, Error, void> {
  const navigation = useNavigation();
  const openConfirm = useOpenConfirm();
  return useMutation({
    mutationFn: () => queryClient.fetchQuery({ ...verificationQuery(decoderRequest(decoder)), staleTime: 0 }),
    onSuccess(verification) {
      // A slow answer must not pull the user out of whatever they went on to do.
      if (!navigation.isFocused()) return;
      // Someone has paid elsewhere since the card was drawn, so the new date is shown in place of the keypad.
      if (verification.dueDate && !isNearlyDue(verification, Date.now())) {
        return navigation.navigate('Decoder', { id: decoder.id });
      }
      const renewal = renewalChoice(decoder, verification);
      if (renewal) openConfirm(renewal);
      else navigation.navigate('Bouquets', { decoder });
    },
  });
}

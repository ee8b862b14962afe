import type { PasswordCheck } from '@shikena/domain/credentials';
import type { Profile } from '@shikena/domain/profile';
import { isRefusal } from '@shikena/domain/refusal';
import { useMutation } from '@tanstack/react-query';
import { reloadHome } from '../api/home';
import { checkPassword } from '../api/password';
import { resetPin, type NewPin } from '../api/pin';
import type { Sending } from './sending';

type PinReset =
  | { step: 'password'; checking: Sending<PasswordCheck> }
  | { step: 'pin'; saving: Sending<NewPin> }
  | { step: 'done'; profile: Profile };

export function usePinReset(): PinReset {
  // Even a failure may have reset the PIN and capped spending, if only the reply was lost.
  const saving = useMutation({ mutationFn: resetPin, onError: () => void reloadHome() });
  const checking = useMutation({ mutationFn: checkPassword, onMutate: saving.reset });
  // The server checks the password again with the PIN, and it may have changed or locked in between.
  const refusedSince = isRefusal(saving.error, 'wrong_password') || isRefusal(saving.error, 'password_locked');

  if (saving.isSuccess) return { step: 'done', profile: saving.data };
  if (!checking.isSuccess || refusedSince) {
    return { step: 'password', checking: { ...checking, error: checking.error ?? saving.error } };
  }
  return { step: 'pin', saving: { ...saving, mutate: (pin) => saving.mutate({ ...pin, ...checking.variables }) } };
}

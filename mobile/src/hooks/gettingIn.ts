import { useNavigation } from '@react-navigation/native';
import type { CodeRequest, OwnDetails, SignUpDetails } from '@shikena/domain/credentials';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { reloadHome } from '../api/home';
import { claimAccount, replaceForgottenPassword } from '../api/password';
import { sendCode, signInWithCode, signUp, type Admission } from '../api/signIn';
import { noteCodeSent, useTypedSignUp } from '../stores/awaitedCode';
import { useSession } from '../stores/session';
import { enterAccount } from './account';

/** Signs up or in, then goes wherever Auth's answer leads: into the account, or to the code screen. */
export function useAdmission<Details extends { email: string }>(
  ask: (details: Details) => Promise<Admission>,
): UseMutationResult<void, Error, Details> {
  const navigation = useNavigation();
  return useMutation({
    async mutationFn(details: Details) {
      const admission = await ask(details);
      if (admission !== 'code_sent') return enterAccount(admission);
      const request: CodeRequest = { email: details.email, purpose: 'signUp' };
      await noteCodeSent(request);
      navigation.navigate('EnterCode', request);
    },
  });
}

export async function startSignUp(details: SignUpDetails): Promise<Admission> {
  const admission = await signUp(details);
  if (admission === 'code_sent') useTypedSignUp.setState({ details });
  return admission;
}

export async function requestCode(request: CodeRequest): Promise<void> {
  await sendCode(request);
  await noteCodeSent(request);
}

export async function enterWithCode({ code, ...request }: CodeRequest & { code: string }): Promise<void> {
  const { details } = useTypedSignUp.getState();
  await enterAccount({
    userId: await signInWithCode(request, code),
    owesPassword: request.purpose === 'reset',
    async beforeHome() {
      // If this fails the account stays unclaimed, and the next screen asks for the details again.
      if (details?.email === request.email) await claimAccount(details).catch(() => undefined);
    },
  });
}

export async function finishAccount(details: OwnDetails): Promise<void> {
  // These details include a password, and the server goes on demanding them until they are in force.
  await useSession.setState({ owesPassword: false });
  await claimAccount(details);
}

export async function finishReset({ password }: { password: string }): Promise<void> {
  await replaceForgottenPassword(password);
  void reloadHome();
  await useSession.setState({ owesPassword: false });
}

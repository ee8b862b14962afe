import { verifyRequestSchema, type VerifyRequest, type VerifyScope } from '@shikena/domain/verification';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useVerification, type VerifyState } from './useVerification';

type Attempt = { scopeKey: string; request?: VerifyRequest; mistake?: string };

export type VerifyForm = VerifyState & {
  text: string;
  setText: (text: string) => void;
  /** The number as it was sent to be verified, without spaces or dashes. */
  number?: string;
  /** What is wrong with the text. */
  mistake?: string;
  /** Verify was pressed before a provider was chosen. */
  lacksScope: boolean;
  submit: () => void;
};

/** A typed smartcard number, meter number or profile code. Any change to it or to its scope clears the result. */
export function useVerifyForm(scope: VerifyScope | null): VerifyForm {
  const [text, setText] = useState('');
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const scopeKey = JSON.stringify(scope);
  if (attempt && attempt.scopeKey !== scopeKey) setAttempt(null);
  const verification = useVerification(attempt?.request ?? null);

  function submit(): void {
    if (verification.failure) return verification.retry();
    if (!scope) return setAttempt({ scopeKey });
    const { data: request, error } = verifyRequestSchema.safeParse({ ...scope, number: text });
    setAttempt({ scopeKey, request, mistake: error?.issues[0]?.message });
    if (!request) return;
    setText(request.number);
    Keyboard.dismiss();
  }

  return {
    ...verification,
    text,
    setText(typed) {
      setText(typed);
      setAttempt(null);
    },
    number: attempt?.request?.number,
    mistake: attempt?.mistake,
    lacksScope: !!attempt && !scope,
    submit,
  };
}

import { EMAILED_CODE, type CodeRequest } from '@shikena/domain/credentials';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { requestCode } from '../../hooks/gettingIn';
import { useNow } from '../../hooks/useNow';
import { useAwaitedCode } from '../../stores/awaitedCode';
import { counted } from '../../wording/counted';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Problem } from '../Common/Callout';
import { toast } from '../Common/Toasts';

export function ResendCode({ request, onSent }: { request: CodeRequest; onSent: () => void }): ReactNode {
  const sentAt = useAwaitedCode((awaited) => awaited.sentAt);
  const secondsLeft = EMAILED_CODE.resendAfterSeconds - Math.floor(Math.abs(useNow(1000) - sentAt) / 1000);
  const resending = useMutation({
    mutationFn: requestCode,
    onSuccess() {
      toast('Use the code in the newest email');
      onSent();
    },
  });

  if (secondsLeft > 0) {
    return (
      <AppText variant="caption" ink="muted" centred figures>
        No email? Look in Spam, or ask again in {counted(secondsLeft, 'second')}.
      </AppText>
    );
  }
  return (
    <>
      <Button
        look="link"
        label="Send a new code"
        busy={resending.isPending}
        onPress={() => resending.mutate(request)}
      />
      <Problem error={resending.error} />
    </>
  );
}

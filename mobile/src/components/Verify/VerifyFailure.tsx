import { isRefusal, REFUSALS } from '@shikena/domain/refusal';
import type { ReactNode } from 'react';
import { problemText } from '../../wording/problems';
import { Callout } from '../Common/Callout';

const [, TITLE] = REFUSALS.number_not_found;

/** Only the provider's own "no" blames the number. Anything else is worth another try. */
export function VerifyFailure({ failure, onRetry }: { failure: Error | null; onRetry?: () => void }): ReactNode {
  if (!failure) return null;
  if (isRefusal(failure, 'number_not_found')) {
    return (
      <Callout
        tone="danger"
        title={TITLE}
        message="This provider does not know it. Check the number and the provider."
      />
    );
  }
  const actions = onRetry && [{ label: 'Try again', onPress: onRetry }];
  return <Callout tone="warning" title={TITLE} message={problemText(failure)} actions={actions} />;
}

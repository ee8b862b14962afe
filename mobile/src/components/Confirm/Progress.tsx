import type { ReactNode } from 'react';
import { Waiting } from '../Common/Waiting';

const WORDS = {
  sending: { title: 'Sending your order', message: 'Delivered or refunded. You are never charged twice.' },
  checking: {
    title: 'Checking your order',
    message:
      'The reply did not reach us. Do not buy it again: we will show you what happened, even if you close the app.',
  },
} as const;

export function Progress({ stage }: { stage: keyof typeof WORDS }): ReactNode {
  return <Waiting {...WORDS[stage]} />;
}

import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { problemText } from '../../fromPhone';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Problem } from './Problem';

type Props<Answer> = {
  query: Pick<UseQueryResult<Answer>, 'data' | 'error' | 'refetch'>;
  children?: (answer: Answer) => ReactNode;
};

/** A query's loading and failing states. An answer stays on the page when a refresh of it fails. */
export function Awaiting<Answer>({ query: { data, error, refetch }, children }: Props<Answer>): ReactNode {
  if (data !== undefined) {
    return (
      <>
        <Problem error={error && `This may be out of date. ${problemText(error)}`} />
        {children?.(data)}
      </>
    );
  }
  if (error) {
    return (
      <EmptyState icon={CloudOff} tone="danger" title="This did not load" advice={problemText(error)}>
        <Button label="Try again" onClick={() => refetch()} />
      </EmptyState>
    );
  }
  return (
    <div
      role="progressbar"
      aria-label="Loading"
      className="grid gap-2 *:h-20 *:rounded-card *:bg-edge motion-safe:animate-pulse"
    >
      <div />
      <div className="opacity-60" />
      <div className="opacity-30" />
    </div>
  );
}

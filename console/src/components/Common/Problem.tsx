import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { problemText } from '../../fromPhone';

export function Problem({ error }: { error?: Error | string | null }): ReactNode {
  if (!error) return null;
  return (
    <p role="alert" className="flex gap-2 rounded-control bg-wash-danger p-3 text-ink-danger">
      <CircleAlert />
      {typeof error === 'string' ? error : problemText(error)}
    </p>
  );
}

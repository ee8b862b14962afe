import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '../../fromPhone';
import { IconBadge } from './Tag';

type Props = { icon: LucideIcon; tone?: Tone; title: string; advice: string; children?: ReactNode };

export function EmptyState({ icon, tone, title, advice, children }: Props): ReactNode {
  return (
    <div className="card grid justify-items-center gap-3 py-14 text-center">
      <IconBadge icon={icon} tone={tone} />
      <div role="status" className="grid max-w-md gap-1">
        <h2 className="font-title text-heading">{title}</h2>
        <p className="text-ink-muted">{advice}</p>
      </div>
      {children}
    </div>
  );
}

import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { IconBadge } from './Tag';

type Props = { href: string; icon: LucideIcon; title: string; details: string[]; children: ReactNode };

/** A row of a list. Its children sit at its far end, or under it where it is narrow. */
export function RowLink({ href, icon, title, details, children }: Props): ReactNode {
  return (
    <Link href={href} className="card pressable @container relative block overflow-hidden py-3 hover:border-action">
      <span className="absolute inset-y-0 left-0 w-1 bg-linear-to-b from-rowEdge-from to-rowEdge-to" />
      <div className="grid grid-cols-[auto_1fr] items-center gap-x-3 gap-y-1 @md:grid-cols-[auto_1fr_auto]">
        <IconBadge icon={icon} />
        <div className="grid gap-0.5">
          <p className="text-strong">{title}</p>
          {details.map((detail, line) => (
            <p key={line} className="line-clamp-2 text-caption text-ink-muted @md:line-clamp-1">
              {detail}
            </p>
          ))}
        </div>
        <div className="col-start-2 flex flex-wrap items-center gap-x-2 gap-y-1 @md:col-start-3 @md:flex-col @md:items-end">
          {children}
        </div>
      </div>
    </Link>
  );
}

import type { ReactNode } from 'react';
import { mark } from '../../fromPhone';

export function Brand(): ReactNode {
  return (
    <div className="flex shrink-0 items-center gap-3">
      <svg aria-hidden viewBox="0 0 100 100" className="size-target" strokeLinecap="round" strokeLinejoin="round">
        <rect width={100} height={100} rx={mark.cornerRadius} className="fill-emerald-700" />
        <path d={mark.tick.path} strokeWidth={mark.tick.width} className="fill-none stroke-white" />
        <circle {...mark.fullStop} className="fill-orange-400" />
      </svg>
      <div>
        <p className="font-title text-title">Shikena</p>
        <p className="text-caption text-ink-muted">Support console</p>
      </div>
    </div>
  );
}

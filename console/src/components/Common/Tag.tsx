import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '../../fromPhone';

const TONES: Record<Tone, string> = {
  brand: 'bg-wash-brand text-ink-brand',
  success: 'bg-wash-success text-ink-success',
  warning: 'bg-wash-warning text-ink-warning',
  danger: 'bg-wash-danger text-ink-danger',
  muted: 'bg-wash-muted text-ink-muted',
};

export function Tag({ word, tone }: { word: string; tone: Tone }): ReactNode {
  return <span className={`rounded-small px-2 py-0.5 text-label whitespace-nowrap ${TONES[tone]}`}>{word}</span>;
}

export function IconBadge({ icon: Icon, tone = 'brand' }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  return (
    <span className={`grid size-10 shrink-0 place-items-center rounded-small ${TONES[tone]}`}>
      <Icon />
    </span>
  );
}

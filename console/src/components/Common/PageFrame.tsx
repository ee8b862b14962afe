import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';

type Props = { title: string; summary?: string; goesBack?: boolean; children: ReactNode };

export function PageFrame({ title, summary, goesBack, children }: Props): ReactNode {
  return (
    <main className="mx-auto grid w-full max-w-6xl content-start gap-gutter p-gutter lg:p-9">
      <title>{`${title} · Shikena Console`}</title>
      <header className="flex items-center gap-3">
        {goesBack && (
          <button
            aria-label="Back"
            onClick={() => history.back()}
            className="pressable grid size-target shrink-0 place-items-center rounded-control border border-edge bg-surface"
          >
            <ChevronLeft />
          </button>
        )}
        <div>
          <h1 className="font-title text-display">{title}</h1>
          {summary && <p className="text-ink-muted">{summary}</p>}
        </div>
      </header>
      {children}
    </main>
  );
}

export function WithAside({ aside, children }: { aside: ReactNode; children: ReactNode }): ReactNode {
  return (
    <div className="grid items-start gap-gutter xl:grid-cols-[1fr_23rem]">
      <div className="grid gap-gutter">{children}</div>
      <div className="grid gap-gutter">{aside}</div>
    </div>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section aria-label={title} className="card grid gap-3">
      <h2 className="font-title text-heading">{title}</h2>
      {children}
    </section>
  );
}

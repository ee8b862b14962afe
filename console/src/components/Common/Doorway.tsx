import type { ReactNode } from 'react';
import { Brand } from './Brand';

/** The frame of every page that comes before the console itself. */
export function Doorway({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col items-center justify-center gap-8 p-gutter">
      <Brand />
      <div className="card grid w-full gap-5 sm:p-8">
        <h1 className="font-title text-title">{title}</h1>
        {children}
      </div>
    </main>
  );
}

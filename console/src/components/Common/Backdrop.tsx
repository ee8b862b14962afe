import type { ReactNode } from 'react';

export function Backdrop(): ReactNode {
  return (
    <div className="fixed inset-0 -z-10 overflow-hidden bg-linear-to-b from-backdrop-from to-backdrop-to *:absolute *:rounded-full *:opacity-7">
      <div className="-top-24 left-[12%] size-96 bg-emerald-500" />
      <div className="top-[22%] -right-24 size-72 bg-orange-500" />
      <div className="-bottom-40 left-[34%] size-104 bg-amber-500" />
    </div>
  );
}

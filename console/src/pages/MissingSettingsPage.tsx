import type { ReactNode } from 'react';
import { Doorway } from '../components/Common/Doorway';

export function MissingSettingsPage({ names }: { names: string[] }): ReactNode {
  return (
    <Doorway title="The console is not set up">
      <p className="text-ink-muted">Set these, then build it again:</p>
      <ul className="grid gap-1 rounded-control bg-wash-muted px-4 py-3 text-label">
        {names.map((name) => (
          <li key={name}>{name}</li>
        ))}
      </ul>
    </Doorway>
  );
}

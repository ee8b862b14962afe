import type { ReactNode } from 'react';
import { Brand } from '../components/Common/Brand';
import { Callout } from '../components/Common/Callout';
import { ScreenFrame } from '../components/Common/ScreenFrame';

export function MissingSettingsScreen({ names }: { names: string[] }): ReactNode {
  return (
    <ScreenFrame header={<Brand />}>
      {names.map((name) => (
        <Callout
          key={name}
          tone="danger"
          title={`${name} is missing`}
          message="Set it in the environment or in .env, then start or build the app again."
        />
      ))}
    </ScreenFrame>
  );
}

import type { ReactNode } from 'react';
import { Awaiting } from '../components/Common/Awaiting';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { WayOutHeader } from '../components/SignIn/WayOutHeader';
import { useHome } from '../hooks/useHome';

/** Signed in, but the server has yet to say whether Home or Set PIN comes next. */
export function OpeningScreen(): ReactNode {
  return (
    <ScreenFrame header={<WayOutHeader />}>
      <Awaiting query={useHome()} />
    </ScreenFrame>
  );
}

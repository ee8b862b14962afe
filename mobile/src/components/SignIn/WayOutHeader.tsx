import type { ReactNode } from 'react';
import { leaveAccount } from '../../hooks/account';
import { Brand } from '../Common/Brand';
import { Button } from '../Common/Button';
import { Row } from '../Common/Layout';

/** For a screen that stands between a user and their wallet, and so has no Back. */
export function WayOutHeader(): ReactNode {
  return (
    <Row spread wrap>
      <Brand />
      <Button look="link" label="Sign out" onPress={leaveAccount} />
    </Row>
  );
}

import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Column, Row } from './Layout';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <Row spread wrap>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        {action && <Button look="link" {...action} />}
      </Row>
      {children}
    </Column>
  );
}

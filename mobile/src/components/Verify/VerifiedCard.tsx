import type { Verification } from '@shikena/domain/verification';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { verifiedFacts } from '../../wording/verification';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { FactList } from '../Common/FactList';
import { IconBadge } from '../Common/IconBadge';
import { Column, Row } from '../Common/Layout';
import { StandingLine } from './StandingLine';

export function VerifiedCard({ verification }: { verification: Verification }): ReactNode {
  const { customerName, saved } = verification;
  const facts = verifiedFacts(verification);
  return (
    <Card role="status" aria-live="polite">
      <Row>
        <IconBadge icon={CircleCheck} />
        <Column fill gap="hair">
          <AppText variant="large">{customerName ?? 'No name on record'}</AppText>
          <AppText variant="caption" ink="muted">
            {customerName ? 'Number verified' : 'The number exists. Check it again before you pay.'}
          </AppText>
        </Column>
      </Row>
      {facts.length > 0 && <FactList facts={facts} />}
      <StandingLine standing={saved ?? verification} />
    </Card>
  );
}

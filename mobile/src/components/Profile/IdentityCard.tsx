import type { Profile } from '@shikena/domain/profile';
import { formatPhone } from '@shikena/domain/phone';
import type { ReactNode } from 'react';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { FactList } from '../Common/FactList';
import { Initial } from '../Common/Initial';
import { Column, Row } from '../Common/Layout';

export function IdentityCard({ profile }: { profile: Profile }): ReactNode {
  return (
    <Card>
      <Row>
        <Initial name={profile.fullName} />
        <Column fill>
          <AppText variant="large">{profile.fullName}</AppText>
        </Column>
      </Row>
      <FactList
        facts={[
          { label: 'Email', value: profile.email },
          { label: 'Phone', value: formatPhone(profile.phone) },
        ]}
      />
    </Card>
  );
}

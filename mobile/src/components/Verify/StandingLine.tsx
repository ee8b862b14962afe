import type { Standing } from '@shikena/domain/decoders';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { freshnessText, standingStatus } from '../../wording/decoders';
import { AppText } from '../Common/AppText';
import { Row } from '../Common/Layout';
import { Tag } from '../Common/Tag';

/** "Due in 3 days" or "Expired", and when that was checked if it was not today. */
export function StandingLine({ standing }: { standing: Standing }): ReactNode {
  const now = useNow(60_000);
  const status = standingStatus(standing, now);
  if (!status) return null;
  const freshness = freshnessText(standing, now);
  return (
    <Row wrap gap="sm">
      <Tag label={status.word} tone={status.tone} />
      {freshness && (
        <AppText variant="caption" ink="muted">
          {freshness}
        </AppText>
      )}
    </Row>
  );
}

import type { Notice } from '@shikena/domain/notice';
import type { LucideIcon } from 'lucide-react-native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentDay } from '../../stores/currentDay';
import { space } from '../../theme/tokens';
import { formatRelativeDateTime } from '../../wording/dates';
import { AppText } from '../Common/AppText';
import { TappableCard } from '../Common/Card';
import { IconBadge } from '../Common/IconBadge';
import { Column, Row } from '../Common/Layout';
import { Tag } from '../Common/Tag';
import { SERVICE_LOOKS } from '../Services/serviceLooks';

const ICONS: Record<Notice['kind'], LucideIcon> = {
  order: ReceiptText,
  funding: SERVICE_LOOKS.funding.icon,
  decoder: SERVICE_LOOKS.tv.icon,
  security: ShieldCheck,
  ticket: SERVICE_LOOKS.support.icon,
};

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }): ReactNode {
  const today = useCurrentDay();
  return (
    <TappableCard onPress={onPress}>
      <Row style={styles.notice}>
        <IconBadge icon={ICONS[notice.kind]} tone={notice.read ? 'muted' : 'brand'} />
        <Column fill gap="hair">
          <Row gap="sm">
            <Column fill>
              <AppText variant="strong">{notice.title}</AppText>
            </Column>
            {!notice.read && <Tag tone="warning" label="New" />}
          </Row>
          <AppText ink="muted">{notice.body}</AppText>
          <AppText variant="caption" ink="muted">
            {formatRelativeDateTime(notice.createdAt, today)}
          </AppText>
        </Column>
      </Row>
    </TappableCard>
  );
}

const styles = StyleSheet.create({ notice: { alignItems: 'flex-start', padding: space.md } });

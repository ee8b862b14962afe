import type { CustomerFile } from '@shikena/domain/agentFiles';
import type { Category } from '@shikena/domain/catalogue';
import { formatNaira } from '@shikena/domain/money';
import { sumOf, type Receipt } from '@shikena/domain/receipt';
import { GraduationCap, Phone, Tv, Wallet, Wifi, Zap, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatRelativeDateTime, recipientText, statusOf } from '../../fromPhone';
import { customerName } from '../../wording/people';
import { transactionTitle } from '../../wording/transactions';
import { RowLink } from '../Common/RowLink';
import { Tag } from '../Common/Tag';

const ICONS: Record<Category, LucideIcon> = {
  airtime: Phone,
  data: Wifi,
  tv: Tv,
  electricity: Zap,
  exam: GraduationCap,
};

export function TransactionRow({ receipt, customer }: { receipt: Receipt; customer?: CustomerFile }): ReactNode {
  const isOrder = receipt.kind === 'order';
  const lines = [
    [isOrder && recipientText(receipt), receipt.reference],
    [customer && customerName(customer), formatRelativeDateTime(receipt.createdAt)],
  ];
  return (
    <RowLink
      href={`/lookup/${receipt.id}`}
      icon={isOrder ? ICONS[receipt.category] : Wallet}
      title={transactionTitle(receipt)}
      details={lines.map((parts) => parts.filter(Boolean).join(' · '))}
    >
      <span className="text-strong tabular-nums">{formatNaira(sumOf(receipt))}</span>
      <Tag {...statusOf(receipt)} />
    </RowLink>
  );
}

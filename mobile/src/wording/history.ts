import type { HistoryFilter } from '@shikena/domain/history';
import { dateText } from './dates';

export const TYPE_NAMES: Record<NonNullable<HistoryFilter['type']>, string> = {
  airtime: 'Airtime',
  data: 'Data',
  tv: 'TV',
  electricity: 'Electricity',
  exam: 'Exam PINs',
  funding: 'Funding',
};

export const STATUS_NAMES: Record<NonNullable<HistoryFilter['status']>, string> = {
  success: 'Successful',
  pending: 'Pending',
  failed: 'Failed or refunded',
};

/** Empty when nothing is filtered. */
export function filterText({ type, status, from, to }: HistoryFilter): string {
  return [
    type && TYPE_NAMES[type],
    status && STATUS_NAMES[status],
    from && `From ${dateText(from)}`,
    to && `To ${dateText(to)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

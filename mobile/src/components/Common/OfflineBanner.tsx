import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { homeQuery } from '../../api/home';
import { queryClient } from '../../api/queryClient';
import { useOnline } from '../../hooks/useOnline';
import { useCurrentDay } from '../../stores/currentDay';
import { formatRelativeDateTime } from '../../wording/dates';
import { Callout } from './Callout';

export function OfflineBanner(): ReactNode {
  const today = useCurrentDay();
  if (useOnline()) return null;
  const updatedAt = queryClient.getQueryState(homeQuery.queryKey)?.dataUpdatedAt;
  return (
    <Callout
      tone="warning"
      icon={WifiOff}
      title="You are offline"
      message={updatedAt ? `Last updated: ${formatRelativeDateTime(updatedAt, today)}` : 'Check your data or Wi-Fi.'}
    />
  );
}

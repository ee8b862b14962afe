import { NETWORK_NAMES, type Network } from '@shikena/domain/phone';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { EmptyState } from '../Common/EmptyState';
import { SERVICE_LOOKS } from '../Services/serviceLooks';

type Props = { network: Network | null; filtered: boolean; onShowAll: () => void };

export function NoPlans({ network, filtered, onShowAll }: Props): ReactNode {
  const { icon } = SERVICE_LOOKS.data;
  if (!network)
    return (
      <EmptyState icon={icon} title="Who is it for?" message="Enter a number or pick a network to see its plans." />
    );
  if (!filtered) {
    return (
      <EmptyState
        icon={icon}
        title={`No ${NETWORK_NAMES[network]} plans right now`}
        message="Pull down to check again, or send airtime instead."
      />
    );
  }
  return (
    <EmptyState
      icon={Search}
      title="No plan matches"
      message="Try a size such as 2GB, or a price such as 1,000."
      action={{ label: 'Show all plans', onPress: onShowAll }}
    />
  );
}

import { detectNetwork, NETWORK_NAMES, NETWORKS } from '@shikena/domain/phone';
import type { ReactNode } from 'react';
import type { Recipient } from '../../hooks/useRecipient';
import { ProviderPicker } from '../Services/ProviderPicker';

const PROVIDERS = NETWORKS.map((code) => ({ code, name: NETWORK_NAMES[code] }));

export function NetworkPicker({
  recipient: { text, network, networkError, chooseNetwork },
}: {
  recipient: Recipient;
}): ReactNode {
  const issuer = detectNetwork(text);
  const hint =
    issuer && network && issuer !== network
      ? `This number began on ${NETWORK_NAMES[issuer]}. Keep ${NETWORK_NAMES[network]} only if it was ported.`
      : undefined;
  return (
    <ProviderPicker
      label="Network"
      providers={PROVIDERS}
      value={network}
      onChange={chooseNetwork}
      error={networkError}
      hint={hint}
    />
  );
}

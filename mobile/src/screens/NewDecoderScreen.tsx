import type { Provider } from '@shikena/domain/catalogue';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { catalogueQuery } from '../api/catalogue';
import { Awaiting } from '../components/Common/Awaiting';
import { EmptyState } from '../components/Common/EmptyState';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { ProviderPicker } from '../components/Services/ProviderPicker';
import { SERVICE_LOOKS } from '../components/Services/serviceLooks';
import { PayActions } from '../components/Tv/PayActions';
import { VerifyButton } from '../components/Verify/VerifyButton';
import { VerifyField } from '../components/Verify/VerifyField';
import { useVerifyForm } from '../hooks/useVerifyForm';

const TITLE = 'Pay for TV';

function DecoderForm({ providers }: { providers: Provider[] }): ReactNode {
  const [code, setCode] = useState<string | null>(null);
  const provider = providers.find((listed) => listed.code === code);
  const form = useVerifyForm(provider ? { category: 'tv', provider: provider.code } : null);
  const { found, number } = form;
  const footer =
    provider && number && found ? (
      <PayActions decoder={{ provider: provider.code, providerName: provider.name, number }} verification={found} />
    ) : (
      <VerifyButton form={form} />
    );
  return (
    <ScreenFrame title={TITLE} footer={footer}>
      <ProviderPicker
        label="Provider"
        providers={providers}
        value={code}
        onChange={setCode}
        error={form.lacksScope ? 'Pick the provider.' : undefined}
      />
      <VerifyField
        form={form}
        label="Smartcard or IUC number"
        hint={provider?.numberHelp ?? 'You type it once. We save it when you pay.'}
      />
    </ScreenFrame>
  );
}

export function NewDecoderScreen(): ReactNode {
  const catalogue = useQuery(catalogueQuery('tv'));
  if (catalogue.data?.length) return <DecoderForm providers={catalogue.data} />;
  return (
    <ScreenFrame title={TITLE} onRefresh={catalogue.refetch}>
      {catalogue.data ? (
        <EmptyState
          icon={SERVICE_LOOKS.tv.icon}
          title="TV is not on sale right now"
          message="Pull down to check again."
        />
      ) : (
        <Awaiting query={catalogue} rows={2} />
      )}
    </ScreenFrame>
  );
}

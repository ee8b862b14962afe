import { useState, type ReactNode } from 'react';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { ProviderPicker } from '../components/Services/ProviderPicker';
import { WithCatalogue, type CatalogueFormProps } from '../components/Services/WithCatalogue';
import { PayActions } from '../components/Tv/PayActions';
import { VerifyButton } from '../components/Verify/VerifyButton';
import { VerifyField } from '../components/Verify/VerifyField';
import { useVerifyForm } from '../hooks/useVerifyForm';

function DecoderForm({ title, providers }: CatalogueFormProps): ReactNode {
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
    <ScreenFrame title={title} footer={footer}>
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
  return <WithCatalogue category="tv" title="Pay for TV" form={DecoderForm} />;
}

import { electricityRangeFor } from '@shikena/domain/order';
import type { ReactNode } from 'react';
import { AmountField } from '../components/Common/AmountField';
import { Button } from '../components/Common/Button';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Segments } from '../components/Common/Segments';
import { CompanyField } from '../components/Services/CompanyField';
import { WithCatalogue, type CatalogueFormProps } from '../components/Services/WithCatalogue';
import { VerifyButton } from '../components/Verify/VerifyButton';
import { VerifyField } from '../components/Verify/VerifyField';
import { useAmountForm } from '../hooks/useAmountForm';
import { useOpenConfirm } from '../hooks/useOpenConfirm';
import { useProductChoice } from '../hooks/useProductChoice';
import { useVerifyForm } from '../hooks/useVerifyForm';

const QUICK_AMOUNTS_KOBO = [2_000_00, 5_000_00, 10_000_00];

function MeterForm({ title, providers }: CatalogueFormProps): ReactNode {
  const { provider, product, chooseProvider, chooseProduct } = useProductChoice(providers);
  const scope =
    provider && product
      ? ({ category: 'electricity', provider: provider.code, productCode: product.code } as const)
      : null;
  const meter = useVerifyForm(scope);
  const amount = useAmountForm(electricityRangeFor(meter.found?.minimumKobo));
  const openConfirm = useOpenConfirm();

  const submit = amount.handleSubmit(({ amountKobo }) => {
    const { found, number } = meter;
    if (!provider || !product || !scope || !found || !number) return;
    openConfirm({
      item: { ...scope, recipient: number, verificationId: found.id, amountKobo },
      providerName: provider.name,
      productName: product.name,
      customerName: found.customerName,
      amountKobo,
    });
  });

  return (
    <ScreenFrame
      title={title}
      footer={meter.found ? <Button label="Continue" onPress={submit} /> : <VerifyButton form={meter} />}
    >
      <CompanyField
        companies={providers}
        chosen={provider}
        error={meter.lacksScope ? 'Choose the company.' : undefined}
        onChange={chooseProvider}
      />
      {provider && product && (
        <Segments
          label="Meter type"
          options={Object.fromEntries(provider.products.map(({ code, name }) => [code, name]))}
          value={product.code}
          onChange={chooseProduct}
        />
      )}
      <VerifyField form={meter} label="Meter number" hint={provider?.numberHelp} />
      {meter.found && <AmountField autoFocus form={amount} quickAmountsKobo={QUICK_AMOUNTS_KOBO} onSubmit={submit} />}
    </ScreenFrame>
  );
}

export function ElectricityScreen(): ReactNode {
  return <WithCatalogue category="electricity" title="Pay for electricity" form={MeterForm} />;
}

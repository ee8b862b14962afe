import { formatNairaShort } from '@shikena/domain/money';
import { MOST_EXAM_PINS } from '@shikena/domain/order';
import { useState, type ReactNode } from 'react';
import { Button } from '../components/Common/Button';
import { Callout } from '../components/Common/Callout';
import { ChipGroup } from '../components/Common/ChipGroup';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { Stepper } from '../components/Common/Stepper';
import { ProviderPicker } from '../components/Services/ProviderPicker';
import { WithCatalogue, type CatalogueFormProps } from '../components/Services/WithCatalogue';
import { VerifyButton } from '../components/Verify/VerifyButton';
import { VerifyField } from '../components/Verify/VerifyField';
import { useOpenConfirm } from '../hooks/useOpenConfirm';
import { useProductChoice } from '../hooks/useProductChoice';
import { useVerifyForm } from '../hooks/useVerifyForm';

function ExamForm({ title, providers }: CatalogueFormProps): ReactNode {
  const { provider, product, undecided, chooseProvider, chooseProduct } = useProductChoice(
    providers,
    providers[0]?.code,
  );
  const needsProfile = !!product?.needsVerification;
  const profile = useVerifyForm(provider && needsProfile ? { category: 'exam', provider: provider.code } : null);
  const [wanted, setWanted] = useState(1);
  const openConfirm = useOpenConfirm();

  const most = Math.min(product?.maxQuantity ?? 1, MOST_EXAM_PINS);
  const quantity = Math.min(wanted, most);
  const amountKobo = (product?.priceKobo ?? 0) * quantity;

  function submit(): void {
    if (!provider || !product) return;
    const { found, number } = profile;
    openConfirm({
      item: {
        category: 'exam',
        provider: provider.code,
        productCode: product.code,
        quantity,
        recipient: number,
        verificationId: found?.id,
      },
      providerName: provider.name,
      productName: product.name,
      customerName: found?.customerName,
      amountKobo,
    });
  }

  const footer =
    needsProfile && !profile.found ? (
      <VerifyButton form={profile} />
    ) : (
      // A PIN of the wrong type cannot be taken back, so none is assumed.
      <Button
        label={undecided ? 'Choose a PIN type' : `Continue with ${formatNairaShort(amountKobo)}`}
        disabled={undecided}
        onPress={submit}
      />
    );
  return (
    <ScreenFrame title={title} footer={product && footer}>
      <ProviderPicker
        label="Exam body"
        providers={providers}
        value={provider?.code ?? null}
        onChange={chooseProvider}
      />
      {provider && product && (
        <ChipGroup
          label="PIN type"
          columns={2}
          options={provider.products.map(({ code, name, priceKobo = 0 }) => ({
            value: code,
            label: name,
            detail: `${formatNairaShort(priceKobo)} each`,
          }))}
          value={undecided ? '' : product.code}
          onChange={chooseProduct}
        />
      )}
      <Stepper unit="PIN" value={quantity} most={most} onChange={setWanted} />
      {needsProfile ? (
        <>
          <VerifyField
            form={profile}
            label="Profile code"
            inputMode="text"
            autoCapitalize="characters"
            hint={provider?.numberHelp}
          />
          <Callout
            tone={quantity > 1 ? 'warning' : 'muted'}
            title="Every PIN goes to this profile"
            message="Buy separately for each candidate."
          />
        </>
      ) : (
        <Callout tone="muted" title="Your PINs appear on the receipt" message="You can find them again in History." />
      )}
    </ScreenFrame>
  );
}

export function ExamPinsScreen(): ReactNode {
  return <WithCatalogue category="exam" title="Buy exam PINs" form={ExamForm} />;
}

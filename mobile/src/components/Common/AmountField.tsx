import { formatNairaShort, nairaAsTyped, parseNaira } from '@shikena/domain/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { AmountForm } from '../../hooks/useAmountForm';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { FormField } from './FormField';
import { Column, Row } from './Layout';

type Props = { form: AmountForm; quickAmountsKobo: number[]; autoFocus?: boolean; onSubmit: () => void };

export function AmountField({
  form: { control, setValue, range },
  quickAmountsKobo,
  autoFocus,
  onSubmit,
}: Props): ReactNode {
  const typed = parseNaira(useWatch({ control, name: 'amountKobo' }));
  return (
    <Column gap="sm">
      <FormField
        control={control}
        name="amountKobo"
        label="Amount"
        prominent
        autoFocus={autoFocus}
        inputMode="decimal"
        hint={`${formatNairaShort(range.minKobo)} to ${formatNairaShort(range.maxKobo)}`}
        leading={
          <AppText aria-hidden variant="large" ink="muted">
            ₦
          </AppText>
        }
        onSubmitEditing={() => onSubmit()}
      />
      <Row wrap gap="sm" role="radiogroup" aria-label="Quick picks">
        {quickAmountsKobo.map((kobo) => (
          <Chip
            key={kobo}
            columns={3}
            label={formatNairaShort(kobo)}
            chosen={typed.ok && typed.value === kobo}
            onPress={() => setValue('amountKobo', nairaAsTyped(kobo), { shouldValidate: true })}
          />
        ))}
      </Row>
    </Column>
  );
}

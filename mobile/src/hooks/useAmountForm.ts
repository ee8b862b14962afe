import { koboWithin, nairaAsTyped, parseNaira, type AmountRange } from '@shikena/domain/money';
import { parsedBy } from '@shikena/domain/parsed';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';
import { useSchemaForm } from './useSchemaForm';

export type AmountForm = UseFormReturn<{ amountKobo: string }, unknown, { amountKobo: number }> & {
  range: AmountRange;
};

export function useAmountForm(range: AmountRange, initialKobo?: number): AmountForm {
  const schema = z.object({ amountKobo: parsedBy(parseNaira).pipe(koboWithin(range)) });
  return { ...useSchemaForm(schema, { amountKobo: initialKobo ? nairaAsTyped(initialKobo) : '' }), range };
}

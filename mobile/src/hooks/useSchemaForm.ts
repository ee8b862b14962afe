import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';

/** A form held to a schema from the domain. Fields keep what was typed; submitting gives what it means. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, z.ZodTypeDef, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm({ resolver: standardSchemaResolver(schema), defaultValues, mode: 'onTouched' });
}

import { parseArgs } from 'node:util';
import { z } from 'zod/v3';
import { SetupProblem } from '../../dev/setupProblem.ts';

export type SoakSettings = { seed: number; orders: number; clients: number; faultRate: number };

const flagsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  orders: z.coerce.number().int().positive().default(10_000),
  clients: z.coerce.number().int().positive().default(32),
  'fault-rate': z.coerce.number().min(0).max(1).default(0.3),
});

export function settingsFrom(args: string[]): SoakSettings {
  const options = Object.fromEntries(Object.keys(flagsSchema.shape).map((flag) => [flag, { type: 'string' } as const]));
  const flags = flagsSchema.safeParse(parseArgs({ args, options }).values);
  if (!flags.success) {
    throw new SetupProblem(flags.error.issues.map(({ path, message }) => `--${path[0]}: ${message}`).join('\n'));
  }
  const { 'fault-rate': faultRate, ...counts } = flags.data;
  return { ...counts, faultRate };
}

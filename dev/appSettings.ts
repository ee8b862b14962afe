import { SetupProblem } from './setupProblem.ts';
import type { StackAddresses } from './stack/addresses.ts';

const SERVER_SETTINGS = ['EXPO_PUBLIC_SUPABASE_URL', 'EXPO_PUBLIC_SUPABASE_KEY'];

export const LOCAL_SUPPORT_EMAIL = 'help@shikena.example';

export function hasServerSettings(): boolean {
  return SERVER_SETTINGS.some((name) => process.env[name]);
}

export function insistOnServerSettings(): void {
  const missing = SERVER_SETTINGS.filter((name) => !process.env[name]);
  if (missing.length > 0) throw new SetupProblem(`Set ${missing.join(' and ')} in the environment or in .env.`);
}

/** Drops the developer's own app settings too, so that a local run reports nothing to a real service. */
export function pointAppAt({ url, publishableKey }: StackAddresses): void {
  for (const name of Object.keys(process.env)) {
    if (name.startsWith('EXPO_PUBLIC_')) delete process.env[name];
  }
  Object.assign(process.env, {
    EXPO_PUBLIC_SUPABASE_URL: url,
    EXPO_PUBLIC_SUPABASE_KEY: publishableKey,
    EXPO_PUBLIC_SUPPORT_EMAIL: LOCAL_SUPPORT_EMAIL,
  });
}

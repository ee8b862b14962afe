import { SetupProblem } from './setupProblem.ts';
import type { StackAddresses } from './stack/addresses.ts';

const SERVER_SETTINGS = ['EXPO_PUBLIC_SUPABASE_URL', 'EXPO_PUBLIC_SUPABASE_KEY'];

export const LOCAL_SUPPORT_EMAIL = 'help@shikena.example';

export function hasServerSettings(): boolean {
  return SERVER_SETTINGS.some((name) => process.env[name]);
}

/** Supabase's secret keys have a prefix, and its legacy ones are tokens that name their role. */
function isSecretKey(key: string): boolean {
  return key.includes('sb_secret_') || Buffer.from(key.split('.')[1] ?? '', 'base64url').includes('service_role');
}

export function insistOnServerSettings(): void {
  const missing = SERVER_SETTINGS.filter((name) => !process.env[name]);
  if (missing.length > 0) throw new SetupProblem(`Set ${missing.join(' and ')} in the environment or in .env.`);
  if (isSecretKey(process.env.EXPO_PUBLIC_SUPABASE_KEY ?? '')) {
    throw new SetupProblem(
      'EXPO_PUBLIC_SUPABASE_KEY holds a secret key, which anyone could read from the app. Use the publishable key.',
    );
  }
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

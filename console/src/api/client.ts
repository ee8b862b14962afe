import type { Database } from '@shikena/domain/database.types';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { watchedFetch } from '../fromPhone';

const settings: Record<'EXPO_PUBLIC_SUPABASE_URL' | 'EXPO_PUBLIC_SUPABASE_KEY', string> = {
  EXPO_PUBLIC_SUPABASE_URL: import.meta.env.EXPO_PUBLIC_SUPABASE_URL,
  EXPO_PUBLIC_SUPABASE_KEY: import.meta.env.EXPO_PUBLIC_SUPABASE_KEY,
};

export const missingSettings: string[] = Object.entries(settings).flatMap(([name, value]) => (value ? [] : name));

export const TOKENS_KEY = 'shikena.console.tokens.v1';

let client: SupabaseClient<Database> | undefined;

/** Made at first use, since making it without its settings throws. */
export function supabase(): SupabaseClient<Database> {
  return (client ??= createClient(settings.EXPO_PUBLIC_SUPABASE_URL, settings.EXPO_PUBLIC_SUPABASE_KEY, {
    auth: { storageKey: TOKENS_KEY, detectSessionInUrl: false },
    global: { fetch: watchedFetch },
  }));
}

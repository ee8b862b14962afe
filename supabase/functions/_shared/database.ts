import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import type { Database } from './domain/database.types.ts';
import { answerOf, type DatabaseCall } from './domain/databaseReply.ts';
import { MissingSetting, setting } from './settings.ts';

const DEADLINE_MS = 10_000;

const secretKey: string = JSON.parse(setting('SUPABASE_SECRET_KEYS')).default;
if (!secretKey) throw new MissingSetting('SUPABASE_SECRET_KEYS.default');

export function newServiceClient(headers: Record<string, string> = {}): SupabaseClient<Database> {
  return createClient(setting('SUPABASE_URL'), secretKey, {
    auth: { persistSession: false, autoRefreshToken: false },
    global: {
      headers,
      fetch: (url, options?: RequestInit) =>
        fetch(url, { ...options, signal: options?.signal ?? AbortSignal.timeout(DEADLINE_MS) }),
    },
  });
}

export const serviceClient: SupabaseClient<Database> = newServiceClient();

export async function callDatabase<Answer = void>(...[name, args]: DatabaseCall): Promise<Answer> {
  return answerOf<Answer>(await serviceClient.rpc(name, args));
}

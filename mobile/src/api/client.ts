import type { Database } from '@shikena/domain/database.types';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { secretStorage } from '../device/secrets';
import { storageKey, type TextStorage } from '../device/storage';
import { supabaseKey, supabaseUrl } from './settings';
import { watchedFetch } from './transport';

const TOKENS_KEY = storageKey('tokens');

let current: SupabaseClient<Database> | null = null;

function newClient(): SupabaseClient<Database> {
  // The SDK reads its tokens before every request, and the keystore is slow on cheap phones.
  const inMemory = new Map<string, Promise<string | null>>();
  const storage: TextStorage = {
    getItem(key) {
      const value = inMemory.get(key) ?? secretStorage.getItem(key);
      inMemory.set(key, value);
      return value;
    },
    async setItem(key, value) {
      inMemory.set(key, Promise.resolve(value));
      if (client === current) await secretStorage.setItem(key, value);
    },
    async removeItem(key) {
      inMemory.set(key, Promise.resolve(null));
      if (client === current) await secretStorage.removeItem(key);
    },
  };
  const client: SupabaseClient<Database> = createClient(supabaseUrl, supabaseKey, {
    // A token near its end is refreshed by the next request, so no timer need run.
    auth: { storage, storageKey: TOKENS_KEY, autoRefreshToken: false, detectSessionInUrl: false },
    global: { fetch: watchedFetch },
  });
  return client;
}

export function supabase(): SupabaseClient<Database> {
  return (current ??= newClient());
}

/** Takes the tokens off the phone at once. The SDK's own sign-out would keep them until it had a signal. */
export async function dropSignIn(): Promise<void> {
  const retired = current;
  current = null;
  await secretStorage.removeItem(TOKENS_KEY);
  void retired?.auth.signOut({ scope: 'local' });
}

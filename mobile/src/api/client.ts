import type { Database } from '@shikena/domain/database.types';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { focusManager } from '@tanstack/react-query';
import { secretStorage } from '../device/secrets';
import { storageKey, type TextStorage } from '../device/storage';
import { supabaseKey, supabaseUrl } from './settings';
import { fetchWatchingRefreshes } from './tokenRefresh';

export type Client = SupabaseClient<Database>;

const TOKENS_KEY = storageKey('tokens');

let current: Client | null = null;

/** A retired client can no longer touch the stored tokens, and its word on the sign-in no longer counts. */
export function isRetired(client: Client): boolean {
  return client !== current;
}

function retire(client: Client): void {
  if (client === current) current = null;
  void client.auth.dispose();
}

function refreshOnlyInFront({ auth }: Client): void {
  void (focusManager.isFocused() ? auth.startAutoRefresh() : auth.stopAutoRefresh());
}

focusManager.subscribe(() => current && refreshOnlyInFront(current));

function newClient(): Client {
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
      if (!isRetired(client)) await secretStorage.setItem(key, value);
    },
    async removeItem(key) {
      inMemory.set(key, Promise.resolve(null));
      if (!isRetired(client)) await secretStorage.removeItem(key);
    },
  };
  const client: Client = createClient(supabaseUrl, supabaseKey, {
    // Left to itself, the SDK's timer would run in the background too.
    auth: { storage, storageKey: TOKENS_KEY, autoRefreshToken: false, detectSessionInUrl: false },
    // After a failed refresh the SDK drops the sign-in, or will not try again for a minute. A new client does neither.
    global: { fetch: fetchWatchingRefreshes(() => retire(client)) },
  });
  refreshOnlyInFront(client);
  return client;
}

export function supabase(): Client {
  return (current ??= newClient());
}

/** Takes the tokens off the phone at once. The SDK's own sign-out would keep them until it had a signal. */
export async function dropSignIn(): Promise<void> {
  const client = current;
  if (client) retire(client);
  await secretStorage.removeItem(TOKENS_KEY);
  void client?.auth.signOut({ scope: 'local' });
}

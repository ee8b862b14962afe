import type { Receipt } from '@shikena/domain/receipt';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { plainStorage, storageKey } from '../device/storage';
import { queryClient } from './queryClient';

const RECEIPTS_KEPT = 20;

type KeptQuery = PersistedClient['clientState']['queries'][number];

const isReceipt = (query: KeptQuery): boolean => query.queryKey[0] === 'receipt';

function serialize(cache: PersistedClient): string {
  const all = cache.clientState.queries;
  const receipts = all
    .filter((query) => isReceipt(query) && !('pins' in (query.state.data as Receipt)))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, RECEIPTS_KEPT);
  // The last good answer is kept, and not the failed refresh that followed it.
  const queries = [...all.filter((query) => !isReceipt(query)), ...receipts].map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Brings back what the server last told this user, and keeps it current. Gives the function that wipes it. */
export async function openOfflineCache(userId: string): Promise<() => Promise<void>> {
  let open = true;
  const persister = createAsyncStoragePersister({
    key: storageKey('cache', userId),
    // Writes are throttled, so one can fall due after the wipe.
    storage: { ...plainStorage, setItem: async (key, value) => open && plainStorage.setItem(key, value) },
    throttleTime: 200,
    serialize,
  });
  const [stopKeeping, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: ({ meta, state }) => !!meta?.keptOffline && state.data !== undefined },
  });
  // An unreadable cache has been discarded by now, and the server will fill it again.
  await restored.catch(() => undefined);

  return async () => {
    open = false;
    stopKeeping();
    queryClient.clear();
    await persister.removeClient();
  };
}

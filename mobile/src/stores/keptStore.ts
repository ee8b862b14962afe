import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storageKey, type TextStorage } from '../device/storage';

export type KeptStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>> & {
  /** Reads what was kept: the phone's own, or one user's. */
  open(userId?: string): Promise<void>;
  wipe(): Promise<void>;
};

/** A store that outlives the app. Awaiting its `setState` awaits the write. */
export function keptStore<State extends object>(name: string, storage: TextStorage, initial: State): KeptStore<State> {
  let key: string | null = null;
  // A closed store writes nothing, so a reply that comes after sign-out leaves no trace.
  const whileOpen: TextStorage = {
    getItem: async () => (key ? storage.getItem(key) : null),
    setItem: async (_, value) => (key ? storage.setItem(key, value) : undefined),
    removeItem: async () => (key ? storage.removeItem(key) : undefined),
  };
  const store = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => whileOpen),
      skipHydration: true,
      merge: (kept) => ({ ...initial, ...(kept as Partial<State>) }),
    }),
  );

  return Object.assign(store, {
    async open(userId?: string): Promise<void> {
      key = storageKey(name, userId);
      await store.persist.rehydrate();
    },
    async wipe(): Promise<void> {
      const removal = whileOpen.removeItem(name);
      key = null;
      store.setState(initial, true);
      await removal;
    },
  });
}

import type * as SecureStore from 'expo-secure-store';

export const keychain = new Map<string, { value: string; options?: SecureStore.SecureStoreOptions }>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function checked(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const getItemAsync: typeof SecureStore.getItemAsync = async (key) => keychain.get(checked(key))?.value ?? null;

export const setItemAsync: typeof SecureStore.setItemAsync = async (key, value, options) => {
  keychain.set(checked(key), { value, options });
};

export const deleteItemAsync: typeof SecureStore.deleteItemAsync = async (key) => {
  keychain.delete(checked(key));
};

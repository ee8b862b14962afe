import AsyncStorage from '@react-native-async-storage/async-storage';

export type TextStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export const plainStorage: TextStorage = AsyncStorage;

/** Every stored value's key carries its format's version, and its owner if it has one. */
export function storageKey(name: string, userId?: string): string {
  return userId ? `shikena.v1.${name}.${userId}` : `shikena.v1.${name}`;
}

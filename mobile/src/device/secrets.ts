import { deleteItemAsync, getItemAsync, setItemAsync, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import type { TextStorage } from './storage';

// Never carried to another phone by a backup, yet writable if the screen locks during a token refresh.
const THIS_DEVICE_ONLY = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage: TextStorage = {
  getItem: (key) => getItemAsync(key, THIS_DEVICE_ONLY),
  setItem: (key, value) => setItemAsync(key, value, THIS_DEVICE_ONLY),
  removeItem: (key) => deleteItemAsync(key, THIS_DEVICE_ONLY),
};

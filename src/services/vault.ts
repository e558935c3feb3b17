import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  type SecureStoreOptions,
} from 'expo-secure-store';
import type { Vault } from './contracts';

export function createVault(): Vault {
  // The default cannot be read while the phone is locked, which is when background refreshes run.
  const options: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: (key) => getItemAsync(key, options),
    write: (key, value) => setItemAsync(key, value, options),
    remove: (key) => deleteItemAsync(key, options),
  };
}

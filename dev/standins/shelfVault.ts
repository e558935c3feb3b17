import type { Vault } from '../../src/services/contracts';
import { type Shelf, slot, type Slot } from './shelf';

export function createShelfVault(shelf: Shelf): Vault {
  const entry = (key: string): Slot<string | null> => slot<string | null>(shelf, `vault.${key}`, null);
  return {
    read: async (key) => entry(key).get(),
    write: async (key, value) => entry(key).set(value),
    remove: async (key) => entry(key).set(null),
  };
}

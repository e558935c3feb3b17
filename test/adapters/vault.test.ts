import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { expect, it, vi } from 'vitest';
import { createVault } from '../../src/services/vault';

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getItemAsync: vi.fn(async () => 'stored'),
  setItemAsync: vi.fn(),
  deleteItemAsync: vi.fn(),
}));

it('keeps items readable on a locked phone, and on this one only', async () => {
  const options = { keychainAccessible: 'after first unlock, this device only' };
  const vault = createVault();
  await vault.write('profile', 'value');
  await vault.remove('profile');
  expect(await vault.read('profile')).toBe('stored');
  expect(setItemAsync).toHaveBeenCalledWith('profile', 'value', options);
  expect(getItemAsync).toHaveBeenCalledWith('profile', options);
  expect(deleteItemAsync).toHaveBeenCalledWith('profile', options);
});

it('does not mistake an unreadable item for a missing one', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('not unlocked since the restart'));
  await expect(createVault().read('profile')).rejects.toThrow('not unlocked');
});

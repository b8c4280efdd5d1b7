import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { createKeyStore } from './key-store';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: jest.fn(async (name) => keychain.get(name) ?? null),
    setItemAsync: jest.fn(async (name, value) => keychain.set(name, value)),
    deleteItemAsync: async (name) => keychain.delete(name),
  };
});

beforeEach(() => createKeyStore().setSecret('token', 'secret'));

test('a secret survives a restart', async () => {
  expect(await createKeyStore().getSecret('token')).toBe('secret');
});

test('a secret is bound to this device', () => {
  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 'this-device-only' });
});

test('a deleted secret reads as null', async () => {
  await createKeyStore().deleteSecret('token');

  expect(await createKeyStore().getSecret('token')).toBeNull();
});

test('an unavailable keychain rejects instead of reading as empty', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(createKeyStore().getSecret('token')).rejects.toThrow('not allowed');
});

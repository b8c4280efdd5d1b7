import type { KeyStore } from '@forum/core/platform';
import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

// `requireAuthentication` stays off: with it, enrolling a new fingerprint destroys the value.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createKeyStore(): KeyStore {
  return {
    getSecret: (name) => getItemAsync(name, OPTIONS),
    setSecret: (name, value) => setItemAsync(name, value, OPTIONS),
    deleteSecret: (name) => deleteItemAsync(name, OPTIONS),
  };
}

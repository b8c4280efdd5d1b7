import { createMemoryKeyStore, createMemoryStorage } from '@forum/core/memory-storage';
import { createSingleTabCoordinator } from '@forum/core/single-tab';
import { createStore } from 'zustand';
import { createKeyStore } from '../key-store';
import { createStorage } from '../storage';
import { createTabCoordinator } from '../tabs';
import type { Persistence } from './lock-parts';

/** Uses the browser's storage, or on a shared computer only this tab's memory, isolated from the other tabs. */
export function createPersistence(): Persistence {
  const durableParts = { keyStore: createKeyStore(), storage: createStorage(), tabs: createTabCoordinator() };
  const memoryParts = {
    keyStore: createMemoryKeyStore(),
    storage: createMemoryStorage(),
    tabs: createSingleTabCoordinator(),
  };
  const sharedComputerMode = createStore(() => false);
  const getParts = (): typeof durableParts => (sharedComputerMode.getState() ? memoryParts : durableParts);

  return {
    sharedComputerMode,
    keyStore: {
      getSecret: (name) => getParts().keyStore.getSecret(name),
      setSecret: (name, value) => getParts().keyStore.setSecret(name, value),
      deleteSecret: (name) => getParts().keyStore.deleteSecret(name),
    },
    storage: {
      getMany: (keys) => getParts().storage.getMany(keys),
      listKeys: (prefix) => getParts().storage.listKeys(prefix),
      writeBatch: (entries) => getParts().storage.writeBatch(entries),
      clear: () => getParts().storage.clear(),
    },
    tabs: {
      runExclusive: (name, task, signal) => getParts().tabs.runExclusive(name, task, signal),
      broadcast: (channel, message) => getParts().tabs.broadcast(channel, message),
      subscribe: (channel, listener) =>
        durableParts.tabs.subscribe(channel, (message) => {
          if (!sharedComputerMode.getState()) listener(message);
        }),
    },
    reloadStore: {
      loadValue: (key) => sessionStorage.getItem(key),
      saveValue(key, value) {
        if (value === null || sharedComputerMode.getState()) sessionStorage.removeItem(key);
        else sessionStorage.setItem(key, value);
      },
    },
  };
}

import { createKeyStore } from '../key-store';
import { createStorage } from '../storage';
import { createTabCoordinator } from '../tabs';
import type { Persistence } from './lock-parts';

export function createPersistence(): Persistence {
  return {
    keyStore: createKeyStore(),
    storage: createStorage(),
    tabs: createTabCoordinator(),
    reloadStore: { loadValue: () => null, saveValue: () => undefined },
    sharedComputerMode: null,
  };
}

import type { Client } from '@forum/core/client/client';
import { DeviceStorageError } from '@forum/core/sync/errors';
import { useCallback, useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useClient, useClientState } from './client-context';
import { suspendUntilSettled } from './suspend-until-settled';
import { useRunWithErrorToast } from './use-action';

const CHANGE_CHANNEL = 'device-value';

interface CachedValue {
  store: StoreApi<{ value: unknown }>;
  firstLoad: Promise<void>;
  reloadValue: () => Promise<void>;
}

/** One cache per membership or other client state, so that no cached value outlives a sign-out. */
const caches = new WeakMap<object, Map<string, CachedValue>>();

function createCachedValue({ storage, session }: Client, key: string): CachedValue {
  const store: CachedValue['store'] = createStore(() => ({ value: undefined as unknown }));
  async function reloadValue(): Promise<void> {
    try {
      const [value] = await storage.getMany([key]);
      store.setState({ value });
    } catch (error) {
      session.platform.logError('Failed to read a device value', error);
    }
  }
  return { store, firstLoad: reloadValue(), reloadValue };
}

function getCachedValue(client: Client, owner: object, key: string): CachedValue {
  const cache = caches.get(owner) ?? new Map<string, CachedValue>();
  const cachedValue = cache.get(key) ?? createCachedValue(client, key);
  caches.set(owner, cache.set(key, cachedValue));
  return cachedValue;
}

/**
 * Like `useState`, for a JSON value that is stored encrypted on this device alone. It suspends on first use. `key` is
 * ASCII and starts with the feature's name, or with `device/` to outlast the membership. Signing out erases both.
 */
export function useDeviceValue<Value>(key: string, defaultValue: Value): [Value, (value: Value) => void] {
  const client = useClient();
  const state = useClientState();
  const runWithErrorToast = useRunWithErrorToast();
  const { tabs } = client.session.platform;
  const { store, firstLoad, reloadValue } = getCachedValue(client, state.phase === 'member' ? state.sync : state, key);
  suspendUntilSettled(firstLoad);
  const storedValue = useStore(store, ({ value }) => value as Value | undefined);

  useEffect(
    () =>
      tabs.subscribe(CHANGE_CHANNEL, (changedKey) => {
        if (changedKey === key) void reloadValue();
      }),
    [tabs, key, reloadValue],
  );

  const setValue = useCallback(
    (value: Value) => {
      store.setState({ value });
      void runWithErrorToast(async () => {
        await client.storage.writeBatch([[key, value]]).catch((cause: unknown) => {
          throw new DeviceStorageError({ cause });
        });
        tabs.broadcast(CHANGE_CHANNEL, key);
      });
    },
    [client, tabs, store, key, runWithErrorToast],
  );

  return [storedValue ?? defaultValue, setValue];
}

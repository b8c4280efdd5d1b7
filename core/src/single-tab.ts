import { Mutex } from 'async-mutex';
import type { TabCoordinator } from './platform';

/** The coordinator for a host whose storage has one client: a phone or a Node process. */
export function createSingleTabCoordinator(): TabCoordinator {
  const mutexes = new Map<string, Mutex>();
  return {
    runExclusive(name, task, signal) {
      const mutex = mutexes.get(name) ?? new Mutex();
      mutexes.set(name, mutex);
      return mutex.runExclusive(() => {
        if (signal?.aborted) throw new Error(`Request for lock "${name}" was aborted`);
        return task();
      });
    },
    broadcast: () => undefined,
    subscribe: () => () => undefined,
  };
}

import type { TabCoordinator } from '@forum/core/platform';

interface Envelope {
  channel: string;
  message: unknown;
}

export function createTabCoordinator(): TabCoordinator {
  // One instance both sends and receives: a BroadcastChannel does not deliver to itself, so a tab gets no echo.
  const broadcastChannel = new BroadcastChannel('private-forum');
  return {
    runExclusive: async (name, task, signal) => await navigator.locks.request(name, { signal }, () => task()),
    broadcast: (channel, message) => broadcastChannel.postMessage({ channel, message } satisfies Envelope),
    subscribe(channel, listener) {
      function handleMessage({ data }: MessageEvent<Envelope>): void {
        if (data.channel === channel) listener(data.message);
      }
      broadcastChannel.addEventListener('message', handleMessage);
      return () => broadcastChannel.removeEventListener('message', handleMessage);
    },
  };
}

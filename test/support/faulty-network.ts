import type { Network, Socket } from '@forum/core/platform';

/** `'drop-replies'` delivers frames to the server and discards the server's frames. */
export type NetworkMode = 'online' | 'offline' | 'drop-replies';

export type FaultyNetwork = Network & { setMode: (mode: NetworkMode) => void };

/** Wraps `network` so that a test can cut it or lose the server's replies. */
export function createFaultyNetwork(network: Network): FaultyNetwork {
  const sockets = new Set<Socket>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let mode: NetworkMode = 'online';

  return {
    serverUrl: network.serverUrl,
    fetch: (url, init) =>
      mode === 'online' ? network.fetch(url, init) : Promise.reject(new TypeError('fetch failed')),
    openSocket(url, handlers) {
      if (mode === 'offline') {
        setTimeout(handlers.onClose);
        return { send: () => undefined, close: () => undefined };
      }
      const onMessage = (text: string) => mode === 'online' && handlers.onMessage(text);
      const socket = network.openSocket(url, {
        ...handlers,
        onMessage: (text) => sockets.has(socket) && onMessage(text),
      });
      sockets.add(socket);
      return socket;
    },
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      return () => connectivityListeners.delete(listener);
    },
    setMode(nextMode) {
      if (nextMode === mode) return;
      mode = nextMode;
      if (mode === 'drop-replies') return;
      // TCP never resumes a stream that has lost data.
      for (const socket of sockets) socket.close();
      sockets.clear();
      for (const listener of connectivityListeners) listener(false);
      if (mode === 'online') for (const listener of connectivityListeners) listener(true);
    },
  };
}

import type { Network, Socket, SocketHandlers } from '@forum/core/platform';
import { subscribeToConnectivity } from './connectivity';
import { getServerUrl } from './server-url';

function openSocket(url: string, { onOpen, onMessage, onClose }: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => onOpen();
  socket.onmessage = (event: MessageEvent<string>) => onMessage(event.data);
  // Browsers and React Native both dispatch 'close' after every 'error'.
  socket.onclose = () => onClose();
  return { send: (text) => socket.send(text), close: () => socket.close() };
}

export function createNetwork(): Network {
  return {
    serverUrl: getServerUrl(),
    // A browser's `fetch` throws when it is called as a method of another object.
    fetch: (url, init) => fetch(url, init),
    openSocket,
    subscribeToConnectivity,
  };
}

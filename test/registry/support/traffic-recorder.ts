import type { Network } from '@forum/core/platform';

/** Records everything that the networks passed to `wrapNetwork` send and receive. */
export function createTrafficRecorder() {
  const sentFrames: string[] = [];
  const receivedFrames: string[] = [];
  const httpCalls: { url: string; init: RequestInit; requestText: string; responseText: string; isOk: boolean }[] = [];

  function wrapNetwork(network: Network): Network {
    return {
      ...network,
      async fetch(url, init = {}) {
        const response = await network.fetch(url, init);
        const requestText = await new Response(init.body).text();
        httpCalls.push({ url, init, requestText, responseText: await response.clone().text(), isOk: response.ok });
        return response;
      },
      openSocket(url, handlers) {
        const onMessage = (text: string) => {
          receivedFrames.push(text);
          handlers.onMessage(text);
        };
        const socket = network.openSocket(url, { ...handlers, onMessage });
        const send = (text: string) => {
          sentFrames.push(text);
          socket.send(text);
        };
        return { ...socket, send };
      },
    };
  }

  return { sentFrames, receivedFrames, httpCalls, wrapNetwork };
}

export function isCallTo(route, { url, init }) {
  const pathPattern = new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`);
  return (init.method ?? 'GET') === route.method && pathPattern.test(new URL(url).pathname);
}

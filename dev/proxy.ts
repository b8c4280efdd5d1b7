import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { SERVICE_WORKER_PATH } from '@forum/core/http/web-app-paths';
import { createProxyServer } from 'http-proxy-3';
import { MAILBOX_PATH } from './mailbox-page';
import { SetupError } from './setup-error';

interface ProxyTargets {
  serverUrl: string;
  metroUrl: string;
}

export interface Proxy {
  /** Until this is called, requests wait. */
  setTargets: (targets: ProxyTargets) => void;
}

/** Serves the API and Metro from one loopback origin, as production serves the API and the web build. */
export async function startProxy(port: number): Promise<Proxy> {
  let setTargets: Proxy['setTargets'] = () => undefined;
  const targets = new Promise<ProxyTargets>((resolve) => {
    setTargets = resolve;
  });

  async function getTarget({ url = '' }: IncomingMessage): Promise<string> {
    const { serverUrl, metroUrl } = await targets;
    return url.startsWith('/api/') || [MAILBOX_PATH, SERVICE_WORKER_PATH].includes(url) ? serverUrl : metroUrl;
  }

  const proxy = createProxyServer();
  proxy.on('error', (_error, request) => request.socket.destroy());
  const server = createServer(async (request, response) => {
    proxy.web(request, response, { target: await getTarget(request) });
  });
  server.on('upgrade', async (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    proxy.ws(request, socket, head, { target: await getTarget(request) });
  });

  await once(server.listen(port, '127.0.0.1'), 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot listen on port ${port} (${cause.code}). Free it, or set PORT to another.`, { cause });
  });
  return { setTargets };
}

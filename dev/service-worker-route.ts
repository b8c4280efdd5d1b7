import { SERVICE_WORKER_PATH } from '@forum/core/http/web-app-paths';
import type { Server } from '@forum/server/create-server';
import { bundleServiceWorker } from '../scripts/service-worker-bundle';

/** Serves the service worker with an empty precache list, so that every file of the app still comes from Metro. */
export function registerServiceWorkerRoute({ app }: Server): void {
  app.get(SERVICE_WORKER_PATH, { schema: { hide: true } }, async (_request, reply) => {
    const script = await bundleServiceWorker({ precacheEntries: [], deferredUrls: [] });
    return reply.type('text/javascript').send(script);
  });
}

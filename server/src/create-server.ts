import type { Route } from '@forum/core/http/route';
import { registry as productRegistry } from '@forum/core/registry';
import { SYNC_PATH } from '@forum/core/sync/protocol';
import type { Registry } from '@forum/core/sync/registry';
import type { FastifyInstance } from 'fastify';
import { authenticateSocket, findDisconnections } from './accounts/authentication';
import { createJobPool } from './ai/job-pool';
import { registerAppLinkRoutes } from './http/app-link-routes';
import { createHttpApp } from './http/create-http-app';
import { registerHealthRoutes } from './http/health-routes';
import { createRateLimiter } from './http/rate-limiter';
import type { PeriodicJob } from './jobs/periodic-job';
import { createLogger } from './logger';
import { createMetrics, instrumentServer, type Metrics } from './metrics';
import type { ServerContext, ServerParts, ServerServices } from './server-context';
import { serverFeatures } from './server-features';
import { createServerSecret } from './server-secret';
import { createSyncEngine } from './sync/engine';

export interface Server {
  /** Not listening yet, so that an entry point can first register its way of serving the web app. */
  app: FastifyInstance;
  context: ServerContext;
  /** Every API route, with its access level. */
  routes: readonly Route[];
  /** They run only once an entry point calls `startJobWorker`. */
  jobs: readonly PeriodicJob[];
  /** Not served by `app`: see `createMetricsApp`. */
  metrics: Metrics;
  /** Closes the sockets, and waits for the requests in progress. */
  close: () => Promise<void>;
}

/** `parts.db` must be migrated. */
export async function createServer(parts: ServerParts, registry: Registry = productRegistry): Promise<Server> {
  const { db, clock, settings } = parts;
  const logger = createLogger(settings.LOG_LEVEL, parts.logDestination);
  const secret = await createServerSecret(settings.SERVER_SECRET);
  const rateLimiter = createRateLimiter(db, secret, settings.RATE_LIMIT_MULTIPLIER);
  const services: ServerServices = { ...parts, logger, secret, rateLimiter };
  const metrics = createMetrics();
  const engine = await createSyncEngine({
    db,
    registry,
    clock,
    logger,
    effects: serverFeatures.flatMap((feature) => feature.createEffects?.(services) ?? []),
    authenticate: (token) => authenticateSocket(services, token),
    findDisconnections: (deviceIds) => findDisconnections(db, deviceIds),
    observeCommand: metrics.observeCommand,
  });
  const videoJobs = createJobPool(settings.AI_MAX_VIDEO_JOBS, logger);
  const context: ServerContext = { ...services, engine, videoJobs };

  const app = await createHttpApp(services);
  instrumentServer(metrics, app, context);
  registerHealthRoutes(app, db);
  registerAppLinkRoutes(app, settings);
  const handlers = serverFeatures.flatMap((feature) => feature.routes ?? []);
  for (const handler of handlers) handler.register(app, context);
  app.get(SYNC_PATH, { websocket: true, schema: { hide: true } }, (socket) => engine.acceptSocket(socket));

  return {
    app,
    context,
    metrics,
    routes: handlers.map(({ route }) => route),
    jobs: serverFeatures.flatMap((feature) => feature.jobs ?? []),
    async close() {
      await app.close();
      await videoJobs.close();
      await engine.close();
    },
  };
}

import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from './server-context';
import type { CommandOutcome } from './sync/engine-types';

/** No label holds an id or a value from a request. */
export interface Metrics {
  registry: Registry;
  observeCommand: (outcome: CommandOutcome, durationMs: number) => void;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const commandDurations = new Histogram({
    name: 'forum_command_duration_seconds',
    help: 'Time to run and commit a command, by outcome.',
    labelNames: ['outcome'],
    registers: [registry],
  });
  return {
    registry,
    observeCommand: (outcome, durationMs) => commandDurations.observe({ outcome }, durationMs / 1000),
  };
}

/** Measures the requests of `app`, the sockets and the connection pool. */
export function instrumentServer({ registry }: Metrics, app: FastifyInstance, { db, engine }: ServerContext): void {
  function addGauge(name: string, help: string, getValue: () => number): void {
    const gauge: Gauge = new Gauge({ name, help, registers: [registry], collect: () => gauge.set(getValue()) });
  }
  addGauge('forum_sockets', 'Open sync sockets.', engine.getSocketCount);
  addGauge('forum_database_connections', 'Connections in the pool.', () => db.pool.totalCount);
  addGauge('forum_database_waiting_queries', 'Queries that wait for a connection.', () => db.pool.waitingCount);

  const requestDurations = new Histogram({
    name: 'forum_http_request_duration_seconds',
    help: 'Time to respond, by route pattern and status code.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: request.routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDurations.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

/** Returns a separate app for `/metrics`, so that no proxy rule is needed to keep it off the public port. */
export function createMetricsApp({ registry }: Metrics): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  return fastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}

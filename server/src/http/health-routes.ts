import { withTimeout } from 'es-toolkit/promise';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';

const READINESS_TIMEOUT_MS = 3000;

/** Liveness ignores the database, because restarting the process cannot repair it. */
export function registerHealthRoutes(app: FastifyInstance, db: Database): void {
  const options = { logLevel: 'warn', schema: { hide: true } } as const;

  app.get('/api/health', options, (_request, reply) =>
    reply.header('cache-control', 'no-store').send({ status: 'ok' }),
  );

  app.get('/api/ready', options, async (request, reply) => {
    reply.header('cache-control', 'no-store');
    try {
      await withTimeout(() => db.pool.query('select 1'), READINESS_TIMEOUT_MS);
      return { status: 'ok' };
    } catch (error) {
      request.log.warn({ err: error }, 'Readiness check failed');
      return reply.code(503).send({ status: 'database-unavailable' });
    }
  });
}

import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';
import type { ServerSettings } from './settings';

/**
 * Messages from PostgreSQL, SMTP servers and parsers can quote the data that caused them. Those errors have a `code` or
 * a class of their own, and are logged without their message.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  const hasSafeMessage = code === undefined && (error.constructor === Error || error.constructor === TypeError);
  return {
    type: error.constructor.name,
    code,
    constraint,
    message: hasSafeMessage ? error.message : undefined,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route's pattern, because a URL can hold an unguessable address. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Writes JSON lines to `destination`, by default standard output. Log an error as `{ err }` with a constant message. */
export function createLogger(level: ServerSettings['LOG_LEVEL'], destination?: DestinationStream): FastifyBaseLogger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}

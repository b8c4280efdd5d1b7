import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MAX_FRAME_BYTES } from '@forum/core/sync/protocol';
import { errorCodes, fastify, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { isWithinInputLimits } from '../input-limits';
import type { ServerServices } from '../server-context';
import { sendErrorResponse } from './http-error';

const MAX_BODY_BYTES = 512 * 1024;
const REQUEST_TIMEOUT_MS = 200_000;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  // Argon2id runs as WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web inserts its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:'],
  connectSrc: ["'self'", 'blob:'],
  fontSrc: ["'self'"],
  workerSrc: ["'self'"],
  manifestSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Without this, a connection whose request was in progress stays open until its keep-alive timeout. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  app.addHook('onResponse', (_request, _reply, done) => {
    if (!app.server.listening) setImmediate(() => app.server.closeIdleConnections());
    done();
  });
}

/** Returns Fastify with validation, error responses, security headers, OpenAPI and WebSocket support. */
export async function createHttpApp({ logger, settings }: ServerServices): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: logger,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  app.addHook('preValidation', (request, _reply, done) =>
    done(isWithinInputLimits(request.body) ? undefined : new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE()),
  );
  closeConnectionsOnShutdown(app);
  app.setErrorHandler(sendErrorResponse);
  // Fastify's default handler logs the URL.
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'It is no longer there.' }));

  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY } });
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    errorHandler(error, socket, request) {
      request.log.warn({ err: error }, 'Socket failed');
      socket.terminate();
    },
    // A closing handshake with an unreachable device would delay shutdown. Receipts make an abrupt end harmless.
    preClose(done) {
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close(() => done());
    },
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Private Forum', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}

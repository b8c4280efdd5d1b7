import { existsSync } from 'node:fs';
import path from 'node:path';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import { HASHED_FILE_PATTERN, NON_SCREEN_PATH_PATTERN } from '@forum/core/http/web-app-paths';
import type { FastifyInstance } from 'fastify';

const INDEX_FILE = 'index.html';

/** Serves the output of `expo export` in `directory`, with `index.html` at every screen's URL. */
export async function registerWebApp(app: FastifyInstance, directory: string): Promise<void> {
  if (!existsSync(path.join(directory, INDEX_FILE))) {
    throw new Error(`${directory} has no ${INDEX_FILE}. Run "npm run build" first.`);
  }
  // Compression stays inside this scope: the size of a compressed API response could reveal a token in it.
  await app.register(async (scope) => {
    await scope.register(compress, { encodings: ['br', 'gzip'] });
    await scope.register(fastifyStatic, {
      root: directory,
      wildcard: false,
      cacheControl: false,
      setHeaders(reply, filePath) {
        const isImmutable = HASHED_FILE_PATTERN.test(filePath);
        reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
    scope.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) =>
      NON_SCREEN_PATH_PATTERN.test(`/${request.params['*']}`) ? reply.callNotFound() : reply.sendFile(INDEX_FILE),
    );
  });
}

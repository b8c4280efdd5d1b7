import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/server';

const INDEX_HTML = '<!doctype html><title>Private Forum</title>';
const SCRIPT = 'void 0;\n'.repeat(1000);
const BUNDLE_NAMES = ['entry', '[id]', '+not-found', '(tabs)'].map((name) => `${name}-${'a1'.repeat(16)}.js`);

const webAppDirectory = await mkdtemp(path.join(tmpdir(), 'forum-web-app-'));
await writeFile(path.join(webAppDirectory, 'index.html'), INDEX_HTML);
for (const name of BUNDLE_NAMES) await writeFile(path.join(webAppDirectory, name), SCRIPT);
const server = await startTestServer({ webAppDirectory });
server.addCleanup(() => rm(webAppDirectory, { recursive: true }));
afterAll(server.close);

it.each(['/', '/meetings/42?tab=minutes'])('serves the uncached page at %s', async (screenPath) => {
  const response = await fetch(server.url + screenPath);

  expect(await response.text()).toBe(INDEX_HTML);
  expect(response.headers.get('cache-control')).toBe('no-cache');
});

it.each(BUNDLE_NAMES)('serves %s compressed and immutable', async (name) => {
  const response = await fetch(`${server.url}/${name}`, { headers: { 'accept-encoding': 'gzip' } });

  expect(await response.text()).toBe(SCRIPT);
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(response.headers.get('cache-control')).toContain('immutable');
});

it.each(['/api/unknown', '/missing.js'])('responds 404 at %s', async (missingPath) => {
  expect((await server.app.inject(missingPath)).statusCode).toBe(404);
});

it('allows only same-origin scripts and WebAssembly', async () => {
  const { headers } = await server.app.inject('/');

  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
});

it('names no other host in its content security policy', async () => {
  const { headers } = await server.app.inject('/');
  const directives = String(headers['content-security-policy']).split(';');
  const sources = directives.flatMap((directive) => directive.split(' ').slice(1));

  expect(directives).toContain("default-src 'none'");
  expect(sources.filter((source) => !/^('.+'|blob:|data:)$/.test(source))).toEqual([]);
});

import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SERVICE_WORKER_PATH } from '@forum/core/http/web-app-paths';
import { build } from 'esbuild';

interface PrecacheEntry {
  url: string;
  revision: string;
  /** Fails the installation if the server answers with another build's file, as it can during a deployment. */
  integrity: string;
}

const ENTRY_POINT = path.join(import.meta.dirname, '../app/service-worker/main.ts');

const EXCLUDED_URL_PATTERNS = [
  // Large chunks whose tasks need a connection anyway: choosing a password, and uploading a HEIC photo.
  /\/(password-strength|[\w-]*hei[cf][\w-]*)-[0-9a-f]{32}\.js$/,
  /^\/(metadata\.json|service-worker\.js)$/,
  /\.map$/,
];

/** Lists the files in `buildDirectory` that the app needs offline. */
async function listPrecacheEntries(buildDirectory: string): Promise<PrecacheEntry[]> {
  const directoryEntries = await readdir(buildDirectory, { recursive: true, withFileTypes: true });
  const urls = directoryEntries
    .filter((entry) => entry.isFile())
    .map((file) => path.relative(buildDirectory, path.join(file.parentPath, file.name)))
    .map((relativePath) => `/${relativePath.replaceAll(path.sep, '/')}`)
    .filter((url) => !EXCLUDED_URL_PATTERNS.some((pattern) => pattern.test(url)))
    .sort();
  return Promise.all(
    urls.map(async (url) => {
      const content = await readFile(path.join(buildDirectory, url));
      const hash = createHash('sha256').update(content).digest('base64');
      return { url, revision: hash, integrity: `sha256-${hash}` };
    }),
  );
}

/** Returns the script of a service worker that caches `precacheEntries`. */
export async function bundleServiceWorker(precacheEntries: PrecacheEntry[]): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [ENTRY_POINT],
    define: { 'self.__WB_MANIFEST': JSON.stringify(precacheEntries) },
    target: 'es2022',
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

export async function writeServiceWorker(buildDirectory: string): Promise<void> {
  const script = await bundleServiceWorker(await listPrecacheEntries(buildDirectory));
  await writeFile(path.join(buildDirectory, SERVICE_WORKER_PATH), script);
}

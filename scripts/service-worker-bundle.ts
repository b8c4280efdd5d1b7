import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HASHED_FILE_PATTERN, SERVICE_WORKER_PATH } from '@forum/core/http/web-app-paths';
import { build } from 'esbuild';

interface PrecacheEntry {
  url: string;
  /** `null` if `url` holds a content hash, which lets the worker take the file from the browser's HTTP cache. */
  revision: string | null;
  /** Fails the installation if the server answers with another build's file, as it can during a deployment. */
  integrity: string;
}

interface BuildFiles {
  precacheEntries: PrecacheEntry[];
  deferredUrls: string[];
}

const ENTRY_POINT = path.join(import.meta.dirname, '../app/service-worker/main.ts');

const UNCACHED_URL_PATTERN = /^\/(metadata\.json|service-worker\.js)$|\.map$/;

/** Large chunks for tasks that need a connection anyway: choosing a password, and uploading a HEIC photo. */
const DEFERRED_URL_PATTERN = /\/(password-strength|[\w-]*hei[cf][\w-]*)-[0-9a-f]{32}\.js$/;

async function listBuildUrls(buildDirectory: string): Promise<string[]> {
  const directoryEntries = await readdir(buildDirectory, { recursive: true, withFileTypes: true });
  return directoryEntries
    .filter((entry) => entry.isFile())
    .map((file) => path.relative(buildDirectory, path.join(file.parentPath, file.name)))
    .map((relativePath) => `/${relativePath.replaceAll(path.sep, '/')}`)
    .filter((url) => !UNCACHED_URL_PATTERN.test(url))
    .sort();
}

async function createPrecacheEntry(buildDirectory: string, url: string): Promise<PrecacheEntry> {
  const content = await readFile(path.join(buildDirectory, url));
  const hash = createHash('sha256').update(content).digest('base64');
  return { url, revision: HASHED_FILE_PATTERN.test(url) ? null : hash, integrity: `sha256-${hash}` };
}

/** Returns the script of a service worker that caches `buildFiles`. */
export async function bundleServiceWorker(buildFiles: BuildFiles): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [ENTRY_POINT],
    define: { BUILD_FILES: JSON.stringify(buildFiles) },
    target: 'es2022',
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

export async function writeServiceWorker(buildDirectory: string): Promise<void> {
  const urls = await listBuildUrls(buildDirectory);
  const precacheUrls = urls.filter((url) => !DEFERRED_URL_PATTERN.test(url));
  const script = await bundleServiceWorker({
    precacheEntries: await Promise.all(precacheUrls.map((url) => createPrecacheEntry(buildDirectory, url))),
    deferredUrls: urls.filter((url) => DEFERRED_URL_PATTERN.test(url)),
  });
  await writeFile(path.join(buildDirectory, SERVICE_WORKER_PATH), script);
}

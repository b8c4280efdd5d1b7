// Exports the web app, then adds its service worker. Arguments, such as --output-dir, are passed to `expo export`.
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { SERVICE_WORKER_PATH } from '@forum/core/http/web-app-paths';
import { bundleServiceWorker, listPrecacheEntries } from './service-worker-bundle';

const npmPath = process.env.npm_execpath;
if (!npmPath) throw new Error('npm_execpath is not set. Run this script with "npm run build".');

const { values } = parseArgs({ options: { 'output-dir': { type: 'string', default: 'dist' } }, strict: false });
const outputDirectory = path.resolve(import.meta.dirname, '../app', String(values['output-dir']));

const exportArguments = ['export', '--platform', 'web', ...process.argv.slice(2)];
execFileSync(process.execPath, [npmPath, 'run', 'expo', '-w', 'app', '--', ...exportArguments], { stdio: 'inherit' });

const script = await bundleServiceWorker(await listPrecacheEntries(outputDirectory));
await writeFile(path.join(outputDirectory, SERVICE_WORKER_PATH), script);

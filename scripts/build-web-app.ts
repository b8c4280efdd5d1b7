// Exports the web app, then adds its service worker. Arguments, such as --output-dir, are passed to `expo export`.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { writeServiceWorker } from './service-worker-bundle';

const npmPath = process.env.npm_execpath;
if (!npmPath) throw new Error('npm_execpath is not set. Run this script with "npm run build".');

const { values } = parseArgs({ options: { 'output-dir': { type: 'string', default: 'dist' } }, strict: false });
const outputDirectory = path.resolve(import.meta.dirname, '../app', String(values['output-dir']));

const exportArguments = ['export', '--platform', 'web', ...process.argv.slice(2)];
execFileSync(process.execPath, [npmPath, 'run', 'expo', '-w', 'app', '--', ...exportArguments], { stdio: 'inherit' });

await writeServiceWorker(outputDirectory);

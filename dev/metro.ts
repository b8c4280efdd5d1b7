import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { retry } from 'es-toolkit';
import getPort from 'get-port';

export interface Metro {
  url: string;
  /** Resolves once the first page's scripts are bundled. */
  waitUntilBundled: () => Promise<void>;
}

const APP_DIRECTORY = path.join(import.meta.dirname, '../app');
const EXPO_CLI_PATH = createRequire(path.join(APP_DIRECTORY, 'package.json')).resolve('expo/bin/cli');
/** Keeps the Expo CLI from calling outside hosts or opening a browser. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const STARTUP_POLLING = { delay: 250, retries: 480 };

async function fetchText(url: string | URL): Promise<string> {
  const response = await fetch(url, { headers: { accept: 'text/html,*/*' } });
  return response.text();
}

async function waitUntilBundled(metroUrl: string): Promise<void> {
  const html = await retry(() => fetchText(metroUrl), STARTUP_POLLING);
  const scriptPaths = html.match(/(?<=<script src=")[^"]+/g) ?? [];
  await Promise.all(scriptPaths.map((scriptPath) => fetchText(new URL(scriptPath, metroUrl))));
}

/** Starts Metro on a free loopback port. When either this process or Metro exits, so does the other. */
export async function startMetro(): Promise<Metro> {
  const port = await getPort({ host: '127.0.0.1' });
  const metroProcess = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port)], {
    cwd: APP_DIRECTORY,
    // The Expo CLI turns live reload off when CI is set.
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: undefined },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metroProcess.kill());
  metroProcess.once('exit', (exitCode) => process.exit(exitCode));
  const url = `http://127.0.0.1:${port}`;
  return { url, waitUntilBundled: () => waitUntilBundled(url) };
}

import { openDatabase } from '@forum/server/db/database';
import { startJobWorker } from '@forum/server/jobs/job-worker';
import { SettingsError } from '@forum/server/settings';
import { localAiProvider } from './ai/local-provider';
import { ensureDatabaseExists } from './create-database';
import { getDevDatabaseUrl } from './database-url';
import { prepareDatabase } from './demo/prepare-database';
import { seedDemo } from './demo/seed-demo';
import { createDevServer } from './dev-server';
import { registerMailboxPage } from './mailbox-page';
import { createMemoryMailbox } from './memory-mailbox';
import { startMetro } from './metro';
import { startProxy } from './proxy';
import { registerServiceWorkerRoute } from './service-worker-route';
import { SetupError } from './setup-error';
import { createPrintingMailer, printReadyMessage } from './terminal';

function readPort(): number {
  const port = Number(process.env.PORT || 3000);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) throw new SetupError('PORT must be from 1 to 65535.');
  return port;
}

/** Returns the URL of the API, on a free loopback port. */
async function startApi(databaseUrl: string): Promise<string> {
  const db = openDatabase(databaseUrl);
  await prepareDatabase(db, () => {
    console.log('Creating the demo forum...');
    return seedDemo(db);
  });
  const mailbox = createMemoryMailbox();
  const server = await createDevServer({ db, ai: localAiProvider, clock: Date, mailer: createPrintingMailer(mailbox) });
  registerMailboxPage(server, mailbox);
  registerServiceWorkerRoute(server);
  startJobWorker(server);
  return server.app.listen({ host: '127.0.0.1', port: 0 });
}

async function startDevEnvironment(): Promise<void> {
  const port = readPort();
  const databaseUrl = getDevDatabaseUrl();
  await ensureDatabaseExists(databaseUrl);
  const proxy = await startProxy(port);
  console.log('Bundling the web app...');
  const metro = await startMetro();
  const [serverUrl] = await Promise.all([startApi(databaseUrl), metro.waitUntilBundled()]);
  proxy.setTargets({ serverUrl, metroUrl: metro.url });
  printReadyMessage(`http://localhost:${port}`);
}

// A signal's default action skips the 'exit' listener that stops Metro.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

try {
  await startDevEnvironment();
} catch (error) {
  console.error(error instanceof SetupError || error instanceof SettingsError ? error.message : error);
  process.exit(1);
}

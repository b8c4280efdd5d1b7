import { once } from 'node:events';
import path from 'node:path';
import { createDiskBlobStore } from './blobs/disk-blob-store';
import { createServer } from './create-server';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { registerWebApp } from './http/web-app';
import { startJobWorker } from './jobs/job-worker';
import { createSmtpMailer } from './mail/smtp-mailer';
import { parseProductionSettings, SettingsError } from './settings';

const WEB_APP_DIRECTORY = path.join(import.meta.dirname, '../../app/dist');

async function runServer(): Promise<void> {
  const settings = parseProductionSettings(process.env);
  const db = openDatabase(settings.DATABASE_URL);
  await migrateDatabase(db);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const blobs = createDiskBlobStore(settings.BLOB_DIRECTORY);
  const server = await createServer({ db, mailer, blobs, clock: Date, settings });
  await registerWebApp(server.app, WEB_APP_DIRECTORY);
  const jobWorker = await startJobWorker(server);
  await server.app.listen({ host: settings.HOST, port: settings.PORT });

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await jobWorker.stop();
  await server.close();
  await db.close();
}

try {
  await runServer();
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}

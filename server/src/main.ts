import path from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { loadAiProvider } from './ai/load-provider';
import { createDiskBlobStore } from './blobs/disk-blob-store';
import { createServer } from './create-server';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { registerWebApp } from './http/web-app';
import { startJobWorker } from './jobs/job-worker';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createMetricsApp } from './metrics';
import { parseProductionSettings, parseS3Settings, SettingsError } from './settings';

/** Shorter than the 30 seconds after which a process supervisor commonly sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Resolves at SIGINT or SIGTERM. The process then has `SHUTDOWN_TIMEOUT_MS` left. */
async function waitForShutdownSignal(logger: FastifyBaseLogger): Promise<void> {
  // Node would print every property of the error, and those can quote a member's data.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
  // The listeners stay, because npm forwards a signal that the terminal has already delivered.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info('Shutting down');
  setTimeout(() => {
    logger.fatal('Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

async function runServer(): Promise<void> {
  const settings = parseProductionSettings(process.env);
  const s3Settings = parseS3Settings(process.env);
  const ai = settings.AI_PROVIDER ? await loadAiProvider(settings.AI_PROVIDER, process.env) : undefined;
  const migrationDb = openDatabase(settings.DATABASE_URL);
  await migrateDatabase(migrationDb).finally(migrationDb.close);

  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_TIMEOUT_SECONDS * 1000);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  // The S3 SDK enlarges the heap, and so every major garbage collection.
  const blobs = s3Settings
    ? (await import('./blobs/s3-blob-store')).createS3BlobStore(s3Settings)
    : createDiskBlobStore(settings.BLOB_DIRECTORY);
  const server = await createServer({ db, mailer, ai, blobs, clock: Date, settings });
  await registerWebApp(server.app, path.resolve(settings.WEB_APP_DIRECTORY));
  const metricsApp = settings.METRICS_PORT === undefined ? undefined : createMetricsApp(server.metrics);
  await metricsApp?.listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT });
  await server.app.listen({ host: settings.HOST, port: settings.PORT });
  const jobWorker = startJobWorker(server);

  await waitForShutdownSignal(server.context.logger);
  await Promise.all([server.app.close(), jobWorker.stop(), metricsApp?.close()]);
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

import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createEmptyTestDatabase } from '../../support/database';
import { TEST_SETTINGS } from '../../support/server';
import { startServerProcess, type ServerProcess } from './server-process';
import { startSmtpMailbox } from './smtp-mailbox';
import { startDatabaseProxy, startTcpProxy } from './tcp-proxy';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/**
 * Prepares everything around the server processes: a load balancer without affinity, a link to a database that is not
 * yet migrated, an SMTP server and a file directory. `createTestForum` accepts the result in place of a `TestServer`.
 */
export async function createDeployment() {
  const directory = await mkdtemp(path.join(tmpdir(), 'forum-deployment-'));
  const webAppDirectory = path.join(directory, 'web');
  await mkdir(webAppDirectory);
  await writeFile(path.join(webAppDirectory, 'index.html'), '<!doctype html>');

  const servers: ServerProcess[] = [];
  const cleanups: (() => Promise<void>)[] = [];
  const listRunningServers = () => servers.filter((server) => server.isRunning());
  const db = await createEmptyTestDatabase();
  const databaseProxy = await startDatabaseProxy(db.url);
  const loadBalancer = await startTcpProxy(() => listRunningServers().map(({ port }) => ({ host: '127.0.0.1', port })));
  const mailbox = await startSmtpMailbox();
  const blobDirectory = path.join(directory, 'blobs');

  return {
    url: `http://127.0.0.1:${loadBalancer.port}`,
    clock: Date,
    directory,
    blobDirectory,
    /** A direct connection, which no fault affects. */
    db,
    databaseProxy,
    loadBalancer,
    mailbox,
    /** Every process that was started, in order. */
    servers,
    listRunningServers,
    addCleanup: (cleanup: () => Promise<void>) => void cleanups.push(cleanup),
    async startServer(settings: Record<string, string> = {}) {
      const server = await startServerProcess({
        ...TEST_SETTINGS,
        DATABASE_URL: databaseProxy.url,
        SMTP_URL: `smtp://127.0.0.1:${mailbox.port}`,
        MAIL_FROM: 'forum@example.com',
        BLOB_DIRECTORY: blobDirectory,
        WEB_APP_DIRECTORY: webAppDirectory,
        ...settings,
      });
      servers.push(server);
      return server;
    },
    async close() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all(cleanups.map((cleanup) => cleanup()));
      loadBalancer.close();
      databaseProxy.close();
      await Promise.all([mailbox.close(), db.close(), rm(directory, { recursive: true })]);
    },
  };
}

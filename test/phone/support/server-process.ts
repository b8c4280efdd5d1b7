// The real server for the phone tests. It runs until its parent, `global-setup.ts`, disconnects.
import { once } from 'node:events';
import { appendFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer } from '../../support/server';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'forum-phone-test-'));
const mailboxPath = path.join(temporaryDirectory, 'mailbox.jsonl');
await writeFile(mailboxPath, '');

const stopRequest = Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
const mailer = { sendMail: (mail) => appendFile(mailboxPath, `${JSON.stringify(mail)}\n`) };
const server = await startTestServer({ parts: { mailer } });
// Jest blocks its event loop while it loads a file, so it would reuse a connection that timed out in the meantime.
server.app.server.keepAliveTimeout = 0;
process.send({ url: server.url, databaseUrl: server.db.url, mailboxPath });

await stopRequest;
await server.close();
await rm(temporaryDirectory, { recursive: true });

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
process.send({ url: server.url, databaseUrl: server.db.url, mailboxPath });

await stopRequest;
await server.close();
await rm(temporaryDirectory, { recursive: true });

import { readFileSync } from 'node:fs';
import { runStatement } from '../../../dev/create-database';
import { createMemoryMailbox } from '../../../dev/memory-mailbox';

const { url, databaseUrl, mailboxPath } = JSON.parse(process.env.PHONE_TEST_SERVER);
const cleanups: (() => Promise<void>)[] = [];

function readMailbox() {
  const mailbox = createMemoryMailbox();
  const completeLines = readFileSync(mailboxPath, 'utf8').split('\n').slice(0, -1);
  for (const line of completeLines) void mailbox.sendMail(JSON.parse(line));
  return mailbox;
}

/**
 * A handle on the server process, for `createTestForum` and the functions beside it. All test files share that server,
 * so its clock is not adjustable: backdate a row with `runSql` instead.
 */
export const server = {
  url,
  clock: Date,
  mailbox: { getLatestCode: (email: string) => readMailbox().getLatestCode(email) },
  runSql: (statement: string) => runStatement(databaseUrl, statement),
  addCleanup: (cleanup: () => Promise<void>) => void cleanups.push(cleanup),
};

afterEach(() => Promise.all(cleanups.splice(0).map((cleanup) => cleanup())));

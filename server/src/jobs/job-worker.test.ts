import { afterAll, expect, it } from 'vitest';
import { openTestClient } from '../../../test/support/forum';
import { addJob } from '../../../test/support/jobs';
import { startTestServer } from '../../../test/support/server';
import { startJobWorker } from './job-worker';

const server = await startTestServer();
afterAll(server.close);

it("runs a queued job with the server's clock", async () => {
  const listCodes = () => server.db.kysely.selectFrom('emailCodes').selectAll().execute();
  await (await openTestClient(server)).requestSignInCode({ email: 'ann@example.com' });
  expect(await listCodes()).toHaveLength(1);
  server.clock.advanceTime(11 * 60_000);
  server.addCleanup(startJobWorker(server).stop);

  await addJob(server.db, 'delete-expired-email-codes');

  await expect.poll(listCodes).toEqual([]);
});

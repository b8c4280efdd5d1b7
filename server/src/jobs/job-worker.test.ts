import { afterAll, expect, it } from 'vitest';
import { openTestClient } from '../../../test/support/forum';
import { startTestServer } from '../../../test/support/server';
import { startJobWorker } from './job-worker';

const server = await startTestServer();
afterAll(server.close);

it("runs a queued job with the server's clock", async () => {
  const listCodes = () => server.db.kysely.selectFrom('emailCodes').selectAll().execute();
  await (await openTestClient(server)).requestSignInCode({ email: 'ann@example.com' });
  expect(await listCodes()).toHaveLength(1);
  server.clock.advanceTime(11 * 60_000);
  server.addCleanup((await startJobWorker(server)).stop);

  await server.db.pool.query("select graphile_worker.add_job('delete-expired-email-codes')");

  await expect.poll(listCodes).toEqual([]);
});

import { members } from '@forum/core/sync/system-tables';
import { expect, onTestFinished, test } from 'vitest';
import { createTestPlatform, openTestClient } from '../../test/support/forum';
import { startTestServer } from '../../test/support/server';
import { getSyncClient } from '../headless-forum';
import { nodeCrypto } from '../node-platform';
import { DEMO_PASSWORD } from './members';
import { seedDemo } from './seed-demo';

test('every timeline runs, and a demo member can sign in with full-cost Argon2id', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);

  await seedDemo(server.db);

  const client = await openTestClient(server, createTestPlatform(server, { crypto: nodeCrypto }));
  await client.signInWithPassword({ email: 'mei@example.com', password: DEMO_PASSWORD });
  await getSyncClient(client).waitUntilSynced();
  expect(await getSyncClient(client).listRows(members)).toHaveLength(8);
}, 180_000);

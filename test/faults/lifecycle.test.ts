import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { sendMessage } from '@forum/core/features/chat/commands';
import getPort from 'get-port';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestForum } from '../support/forum';
import { createDeployment } from './support/deployment';

// These tests share two production processes and run in order. The last ones shut a process down.

const deployment = await createDeployment();
afterAll(deployment.close);

const metricsPort = await getPort({ host: '127.0.0.1' });
const getStatus = async (url: string) => (await fetch(url)).status;
let server;

beforeAll(async () => {
  [server] = await Promise.all([
    deployment.startServer({ METRICS_PORT: String(metricsPort) }),
    deployment.startServer(),
  ]);
});

test('processes that start together on an empty database apply each migration once', async () => {
  const { rows } = await deployment.db.pool.query("select name || '.ts' as name from kysely_migration order by name");

  expect(rows.map(({ name }) => name)).toEqual((await readdir('server/migrations')).sort());
});

describe('metrics', () => {
  test('count sockets, commands and requests on their own port', async () => {
    const [{ sync }] = await createTestForum({ ...deployment, url: server.url }, ['Ann Archer']);
    await sync.execute(sendMessage, { id: sync.generateId(), recipientId: null, body: 'Hello' });
    await sync.waitUntilSynced();

    const text = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();

    expect(text).toContain('forum_sockets 1\n');
    expect(text).toContain('forum_command_duration_seconds_count{outcome="receipt"} 1\n');
    expect(text).toContain('_count{method="POST",route="/api/accounts",status="200"} 1\n');
  });

  test.each(['/metrics', '/api/metrics'])('are not at %s on the public port', async (path) => {
    expect(await (await fetch(server.url + path)).text()).not.toContain('forum_sockets');
  });
});

describe('while the database is unreachable', () => {
  beforeAll(() => {
    deployment.databaseProxy.setRefusing(true);
    deployment.databaseProxy.dropConnections();
    return () => deployment.databaseProxy.setRefusing(false);
  });

  test('the process is healthy', async () => {
    expect(await getStatus(`${server.url}/api/health`)).toBe(200);
  });

  test('the process is not ready', async () => {
    expect(await getStatus(`${server.url}/api/ready`)).toBe(503);
  });
});

test('the process is ready once the database is back', async () => {
  await expect.poll(() => getStatus(`${server.url}/api/ready`)).toBe(200);
});

test('on SIGTERM, a request in progress completes and the process exits with code 0', async () => {
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const agent = new Agent({ keepAlive: true });
  const slowRequest = request(`${server.url}/api/email-codes`, { method: 'POST', headers, agent });
  await once(slowRequest, 'continue');

  const exited = server.stop('SIGTERM');
  await expect.poll(() => getStatus(`${server.url}/api/ready`).catch(() => 'refused')).toBe('refused');
  slowRequest.end(JSON.stringify({ email: 'ann@example.com', purpose: 'sign-up' }));
  const [response] = await once(slowRequest, 'response');

  expect(response.statusCode).toBe(200);
  expect(await exited).toBe(0);
});

test('everything that the process printed is JSON', () => {
  expect(server.outputLines.filter((line) => !/^\{"level":\d+,.*\}$/.test(line))).toEqual([]);
});

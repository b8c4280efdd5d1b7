import { once } from 'node:events';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/server';

it('answers a request in progress at shutdown, and then closes its connection', async () => {
  const server = await startTestServer();
  const response = fetch(`${server.url}/api/sign-in/password`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'ann@example.com', loginSecret: 'a'.repeat(43) }),
  });
  await once(server.app.server, 'request');

  await server.close();

  expect((await response).status).toBe(422);
});

import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';
import { openTestClient, TEST_PASSWORD } from '../../../test/support/forum';
import { startTestServer } from '../../../test/support/server';
import { createSmtpMailer } from './smtp-mailer';

const REJECTED_ADDRESS = 'rejected@example.com';

const messagesByRecipient = new Map<string, string>();
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address === REJECTED_ADDRESS ? new Error(`No mailbox ${address}`) : null),
  onData(stream, { envelope }, done) {
    void text(stream).then((message) => {
      for (const { address } of envelope.rcptTo) messagesByRecipient.set(address, message);
      done();
    });
  },
});
await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
const { port } = smtpServer.server.address() as AddressInfo;
const mailer = createSmtpMailer(`smtp://127.0.0.1:${port}`, 'Private Forum <forum@example.com>');
const server = await startTestServer({ parts: { mailer } });
server.addCleanup(() => new Promise((resolve) => smtpServer.close(resolve)));
afterAll(server.close);

it('delivers a code that completes a sign-up', async () => {
  const client = await openTestClient(server);
  const form = { displayName: 'Ann Archer', email: 'ann@example.com', password: TEST_PASSWORD };

  await client.requestSignUpCode(form);
  const code = messagesByRecipient.get(form.email)?.match(/Your code is (\d+)/)?.[1] ?? '';
  await client.signUp({ ...form, code });

  expect(client.state.getState().phase).toBe('no-forum');
});

it('reports a rejected message without logging its address', async () => {
  const client = await openTestClient(server);

  await expect(client.requestSignInCode({ email: REJECTED_ADDRESS })).rejects.toThrow('Sign-in unavailable, retry');

  expect(server.logs.join('')).toContain('EENVELOPE');
  expect(server.logs.join('')).not.toContain(REJECTED_ADDRESS);
});

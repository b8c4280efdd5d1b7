import { randomUUID } from 'node:crypto';
import { afterAll, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../test/support/server';

// `inject` opens no socket: these addresses are only labels.
const PROXY_ADDRESS = '10.0.0.5';

const server = await startTestServer({ settings: { TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1' } });
afterAll(server.close);
const consumeSpy = vi.spyOn(server.context.rateLimiter, 'consume');

async function getRateLimitSubject(remoteAddress, forwardedFor) {
  await server.app.inject({
    method: 'POST',
    url: '/api/email-codes',
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
    payload: { email: `${randomUUID()}@example.com`, purpose: 'sign-in' },
  });
  return consumeSpy.mock.calls.findLast(([limit]) => limit.name === 'codes-per-ip')[1];
}

it.each([
  ['the address that a trusted proxy reports', PROXY_ADDRESS, '203.0.113.7', '203.0.113.7'],
  ['the address before a chain of trusted proxies', PROXY_ADDRESS, '203.0.113.7, 10.0.0.6', '203.0.113.7'],
  ["the proxy's entry, not one that the client sent", PROXY_ADDRESS, '198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['the peer itself if it is not a trusted proxy', '203.0.113.7', '198.51.100.1', '203.0.113.7'],
  ['an address without its port', PROXY_ADDRESS, '203.0.113.7:51234', '203.0.113.7'],
  ['the IPv4 form of a mapped address', PROXY_ADDRESS, '::ffff:203.0.113.7', '203.0.113.7'],
  ['the /64 of an IPv6 address', PROXY_ADDRESS, '[2001:db8:1:2:3:4:5:6]:51234', '2001:db8:1:2::'],
])('rate limits count %s', async (_description, remoteAddress, forwardedFor, expectedSubject) => {
  expect(await getRateLimitSubject(remoteAddress, forwardedFor)).toBe(expectedSubject);
});

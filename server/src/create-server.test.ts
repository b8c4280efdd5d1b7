import { afterAll, describe, expect, it } from 'vitest';
import { createTestForum } from '../../test/support/forum';
import { startTestServer } from '../../test/support/server';

const server = await startTestServer();
afterAll(server.close);

it('describes every route in its OpenAPI document', async () => {
  const response = await server.app.inject('/api/openapi.json');

  const { paths } = response.json<{ paths: Record<string, Record<string, { summary: string }>> }>();
  const summaries = Object.values(paths).flatMap((methods) => Object.values(methods).map(({ summary }) => summary));
  expect(summaries.sort()).toEqual(server.routes.map(({ summary }) => summary).sort());
});

it.each([
  ['malformed JSON', '{"email":', 400],
  ['an invalid field', '{"email":"not an address","purpose":"sign-in"}', 400],
  ['an oversized body', JSON.stringify({ email: 'x'.repeat(600_000) }), 413],
])('refuses %s', async (_description, payload, expectedStatus) => {
  const headers = { 'content-type': 'application/json' };

  const response = await server.app.inject({ method: 'POST', url: '/api/email-codes', headers, payload });

  expect(response.statusCode).toBe(expectedStatus);
});

describe('the log', () => {
  it('contains no name, address or token', async () => {
    const [ann] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);

    const log = server.logs.join('');

    expect(log).toContain('/api/accounts');
    for (const text of [ann.displayName, ann.email, ann.client.session.getRecord()?.token])
      expect(log).not.toContain(text);
  });

  it("contains a PostgreSQL error's code, and not the value that it quotes", async () => {
    const cause = await server.db.pool.query('select $1::uuid', ['confidential']).catch((error: unknown) => error);

    server.context.logger.error({ err: new Error('Query failed', { cause }) }, 'Request failed');

    expect(server.logs.at(-1)).toContain('22P02');
    expect(server.logs.at(-1)).not.toContain('confidential');
  });
});

import { errorBodySchema } from '@forum/core/http/route';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTrafficRecorder, isCallTo } from '../registry/support/traffic-recorder';
import { startTestServer } from '../support/server';
import { describeInput, generateBadInputs } from './support/mutations';
import { runScenario, scenarios } from './support/scenarios';

const MALFORMED_BODIES = [
  ['application/json', ''],
  ['application/json', '{"a":'],
  ['application/json', '{"a":1e999}'],
  ['application/json', '{"__proto__":{}}'],
  ['application/json', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['application/json', Buffer.from([0xff, 0xfe, 0])],
  ['application/octet-stream', Buffer.alloc(3)],
  ['text/plain', 'text'],
  ['not a media type', 'text'],
];

const server = await startTestServer({ settings: { LOG_LEVEL: 'error' } });
afterAll(server.close);

const recordings = [];
beforeAll(async () => {
  for (const scenario of Object.values(scenarios)) {
    const { wrapNetwork, httpCalls } = createTrafficRecorder();
    await runScenario(server, scenario, wrapNetwork);
    recordings.push({ scenario, httpCalls });
  }
});

/** Runs a scenario up to its first call of `route`, which stays unsent. The server is thus ready to accept that call. */
function captureValidCall(route) {
  const recording = recordings.find(({ httpCalls }) => httpCalls.some((call) => isCallTo(route, call)));
  expect(recording, 'a scenario must call this route').toBeDefined();
  return new Promise((resolve, reject) => {
    const wrapNetwork = (network) => ({
      ...network,
      fetch: (url, init = {}) =>
        isCallTo(route, { url, init }) ? new Promise(() => resolve({ url, init })) : network.fetch(url, init),
    });
    runScenario(server, recording.scenario, wrapNetwork).catch(reject);
  });
}

function encodeUrlValue(value: unknown): string {
  return encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : describeInput(value));
}

function generateBadCalls(route, { url, init }) {
  const { pathname, search, searchParams } = new URL(url);
  const generateVariants = (part, validInput) =>
    route[part] ? generateBadInputs(validInput(), (input) => route[part].safeParse(input).success) : [];
  const readParams = () => ({ ...pathname.match(route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')).groups });

  const paths = generateVariants('params', readParams).map(
    (params) => route.path.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params?.[name])) + search,
  );
  for (const query of generateVariants('query', () => Object.fromEntries(searchParams))) {
    const pairs = [...searchParams.keys()].map((name) => `${name}=${encodeUrlValue(query?.[name])}`);
    paths.push(`${pathname}?${pairs.join('&')}`);
  }
  const jsonBodies = generateVariants('body', () => JSON.parse(init.body));
  const bodies = [...MALFORMED_BODIES, ...jsonBodies.map((body) => ['application/json', JSON.stringify(body)])];
  return [
    ...[`${pathname}%ff`, ...paths].map((path) => ({ path, headers: init.headers, body: init.body })),
    ...(route.method === 'GET' ? [] : bodies).map(([contentType, body]) => ({
      path: pathname + search,
      headers: { ...init.headers, 'content-type': contentType },
      body,
    })),
  ];
}

test.each(server.routes)('$method $path accepts or clearly refuses each bad variant', async (route) => {
  const failures: string[] = [];
  for (const { path, headers, body } of generateBadCalls(route, await captureValidCall(route))) {
    const response = await server.app.inject({
      method: route.method,
      url: path,
      headers,
      body: body && Buffer.from(body),
    });
    const { statusCode } = response;
    const isClear = statusCode < 400 || (statusCode < 500 && errorBodySchema.safeParse(response.json()).success);
    if (!isClear) failures.push(`${statusCode} ${describeInput([path, String(body)])} ${server.logs.at(-1)}`);
  }

  expect(failures).toEqual([]);
});

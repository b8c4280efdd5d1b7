import { randomUUID } from 'node:crypto';
import { registry } from '@forum/core/registry';
import { afterAll, expect, test } from 'vitest';
import { openRawSocket } from '../support/raw-socket';
import { startTestServer } from '../support/server';
import { describeInput, generateBadInputs } from './support/mutations';
import { runScenario, scenarios } from './support/scenarios';

const ROLLBACK_ID_PREFIX = 'bad00000';

const server = await startTestServer({ settings: { LOG_LEVEL: 'error' } });
afterAll(server.close);

// A command with such an id runs up to its COMMIT and is then rolled back, so the next one meets the same rows.
await server.db.pool.query(`
  create function reject_commit() returns trigger language plpgsql as 'begin raise check_violation; end';
  create constraint trigger reject_commit after insert on receipts deferrable initially deferred for each row
    when (new.refusal is null and new.id::text like '${ROLLBACK_ID_PREFIX}%') execute function reject_commit()`);

const generateRollbackId = () => ROLLBACK_ID_PREFIX + randomUUID().slice(ROLLBACK_ID_PREFIX.length);
const testedNames = new Set<string>();

/** Sends bad variants of `frame` as its sender. Returns those that got no receipt or made the server log an error. */
async function sendBadVariants({ hello, frame: { name, args } }, generateCommandId: () => string) {
  const { socket, sendCommand, receivedFrames } = await openRawSocket(server.url, hello);
  if (receivedFrames.at(-1)?.type !== 'ready') return [];
  const { rows } = await server.db.pool.query('select id from members where forum_id = $1', [hello.forumId]);
  const passesSchema = (input) => registry.commands.get(name).args.safeParse(input).success;
  const failures: string[] = [];
  for (const badArgs of generateBadInputs(args, passesSchema, [hello.forumId, ...rows.map(({ id }) => id)])) {
    const errorCount = server.logs.length;
    const reply = await sendCommand({ id: generateCommandId(), name, args: badArgs });
    if (receivedFrames.at(-1).type === 'access-ended') break;
    const isAnswered = reply?.receipt || reply?.reason === 'stale-key';
    if (!isAnswered || server.logs.length > errorCount) {
      failures.push(`${name} ${describeInput(badArgs)} ${server.logs.slice(errorCount)}`);
    }
  }
  socket.terminate();
  return failures;
}

/** Holds back the first call of each command until `onCommand` resolves. */
function interceptCommands(network, onCommand) {
  return {
    ...network,
    openSocket(url, handlers) {
      const socket = network.openSocket(url, handlers);
      let hello;
      let commandQueue = Promise.resolve();
      function send(text: string) {
        const frame = JSON.parse(text);
        if (frame.type === 'hello') hello = frame;
        if (frame.type !== 'command') return socket.send(text);
        if (!testedNames.has(frame.name)) commandQueue = commandQueue.then(() => onCommand({ hello, frame }));
        testedNames.add(frame.name);
        commandQueue = commandQueue.then(() => socket.send(text));
      }
      return { ...socket, send };
    },
  };
}

test.each(Object.entries(scenarios))('bad variants of the commands in %s get a receipt', async (_path, scenario) => {
  const calls = [];
  const failures: string[] = [];
  await runScenario(server, scenario, (network) =>
    interceptCommands(network, async (call) => {
      calls.push(call);
      failures.push(...(await sendBadVariants(call, generateRollbackId)));
    }),
  );
  // This time the accepted variants are stored, so that later commands and the jobs read extreme values.
  for (const call of calls) failures.push(...(await sendBadVariants(call, randomUUID)));

  expect(failures).toEqual([]);
});

test('every command was tested', () => {
  expect([...registry.commands.keys()].filter((name) => !testedNames.has(name))).toEqual([]);
});

test.each(server.jobs)('job $name copes with the variants that were stored', async ({ name }) => {
  const errorCount = server.logs.length;

  await server.runJob(name);

  expect(server.logs.slice(errorCount)).toEqual([]);
});

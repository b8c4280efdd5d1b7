import { getPlaintext, parseArgs } from '@forum/core/sync/args';
import { vi } from 'vitest';
import { createTestForum } from '../../support/forum';
import type { TestServer } from '../../support/server';
import { MARKER, type Scenario } from './scenario';
import { createTrafficRecorder } from './traffic-recorder';

function listMarkedColumns(executeCalls, memberId: string): string[] {
  return executeCalls
    .flatMap(([command, args]) => parseArgs(command, args, memberId).sealedArgs)
    .filter((sealedArg) => JSON.stringify(getPlaintext(sealedArg)).includes(MARKER))
    .map(({ value }) => `${value.table.name}.${value.columnName}`);
}

/** Runs `scenario` in a new forum, and returns what it wrote and what crossed the network. */
export async function recordScenario(server: TestServer, scenario: Scenario) {
  const traffic = createTrafficRecorder();
  const deviceOptions = { overridePlatform: ({ network }) => ({ network: traffic.wrapNetwork(network) }) };
  const members = await createTestForum(server, ['Ann Archer', 'Ben Baker', 'Cleo Cruz', 'Dev Desai'], deviceOptions);
  const moderatorUserId = members[0].client.state.getState().account.id;
  const executeSpies = members.map(({ sync }) => ({ memberId: sync.memberId, spy: vi.spyOn(sync, 'execute') }));

  await scenario.run({ server, members, deviceOptions });
  await Promise.allSettled(members.map(({ sync }) => sync.waitUntilSynced()));

  const receipts = traffic.receivedFrames.flatMap((text) => JSON.parse(text).receipt ?? []);
  const acceptedIds = new Set(receipts.filter(({ refusal }) => refusal === null).map(({ commandId }) => commandId));
  return {
    ...traffic,
    forumId: members[0].sync.forumId,
    moderatorUserId,
    acceptedCommands: traffic.sentFrames.map((text) => JSON.parse(text)).filter(({ id }) => acceptedIds.has(id)),
    markedColumns: executeSpies.flatMap(({ spy, memberId }) => listMarkedColumns(spy.mock.calls, memberId)),
  };
}

import { afterAll } from 'vitest';
import { createFaultyNetwork, type FaultyNetwork, type NetworkMode } from '../../support/faulty-network';
import { createTestForum, type TestMember } from '../../support/forum';
import { startTestServer } from '../../support/server';

/** One server for the test file that imports this module. */
export const server = await startTestServer();
afterAll(() => server.close());

/** Returns the members A to D, each with a network that `setNetworkMode` can cut. A is the Moderator. */
export function createForum() {
  return createTestForum(server, ['A', 'B', 'C', 'D'], {
    overridePlatform: ({ network }) => ({ network: createFaultyNetwork(network) }),
  });
}

export function setNetworkMode({ platform }: TestMember, mode: NetworkMode) {
  (platform.network as FaultyNetwork).setMode(mode);
}

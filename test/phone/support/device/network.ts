import { createNodeNetwork } from '../../../../dev/node-platform';
import { createFaultyNetwork } from '../../../support/faulty-network';
import { server } from '../server';

/** `setMode('offline')` is airplane mode. */
export function createTestNetwork() {
  return createFaultyNetwork(createNodeNetwork(server.url));
}

import { getSyncClient } from '../../dev/headless-forum';
import { server } from '../meetings/support/forum-fixture';
import { signInWithPassword } from '../membership/support/members';
import { createFaultyNetwork } from '../support/faulty-network';
import { createTestForum } from '../support/forum';
import { openEditor } from './support';

const DEVICE_OPTIONS = { overridePlatform: ({ network }) => ({ network: createFaultyNetwork(network) }) };

/** Returns two synced devices of one member, each with an open `editor` and a network that `setNetworkMode` can cut. */
export async function openTwoDevices() {
  const [laptop] = await createTestForum(server, ['Nora'], DEVICE_OPTIONS);
  const signedInPhone = await signInWithPassword(server, laptop, DEVICE_OPTIONS);
  const phone = { ...signedInPhone, sync: getSyncClient(signedInPhone.client) };
  await phone.sync.waitUntilSynced();
  return Promise.all([laptop, phone].map(async (device) => ({ ...device, editor: await openEditor(device) })));
}

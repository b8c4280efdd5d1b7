import { aiStatusRoute } from '@forum/core/features/assistant/routes';
import { listDevicesRoute, signOutDeviceRoute } from '@forum/core/features/devices/routes';
import { replaceKeys } from '@forum/core/features/devices/operations';
import { deleteAccount } from '@forum/core/features/my-data/account-deletion';
import { restoreFormerKeys, issueVouch, redeemVouch, startOver } from '@forum/core/features/recovery/key-operations';
import { createRecoveryCode, unlockWithRecoveryCode } from '@forum/core/features/recovery/password-operations';
import { cancelStartOverRoute, recoveryStatusRoute, requestStartOverRoute } from '@forum/core/features/recovery/routes';
import type { Network } from '@forum/core/platform';
import { NEW_PASSWORD, signInWithEmailCode, signInWithPassword } from '../../membership/support/members';
import type { Scenario } from '../../registry/support/scenario';
import { createTestForum, createTestUser } from '../../support/forum';
import type { TestServer } from '../../support/server';

/** Calls the routes below the access level `'member'`, which the registry's scenarios need not cover. */
const accountsScenario: Scenario = {
  async run({ server, members: [ann, ben], deviceOptions }) {
    const user = await createTestUser(server, 'Uma Upton', deviceOptions);
    const code = await createRecoveryCode(user.client.session);
    await user.client.requestSignInCode(user);
    await user.client.signInWithCode({ email: user.email, code: server.mailbox.getLatestCode(user.email) });
    const secondDevice = await signInWithPassword(server, user, deviceOptions);
    const { deviceId } = secondDevice.client.session.getRecord();
    await user.client.api.call(aiStatusRoute, {});
    await user.client.api.call(listDevicesRoute, {});
    await user.client.api.call(signOutDeviceRoute, { params: { deviceId } });
    await user.client.signOut();

    const openLockedClient = async (owner) => (await signInWithEmailCode(server, owner, deviceOptions)).client;
    await (await openLockedClient(user)).unlockWithPassword(user);
    await unlockWithRecoveryCode((await openLockedClient(user)).session, { code, password: user.password });
    const { session } = await openLockedClient(user);
    await startOver(session, { password: NEW_PASSWORD });
    await restoreFormerKeys(session, { secret: user.password });
    await deleteAccount(session, { currentPassword: NEW_PASSWORD, erasesContent: true });

    const lockedClient = await openLockedClient(ben);
    for (const route of [recoveryStatusRoute, requestStartOverRoute, cancelStartOverRoute]) {
      await lockedClient.api.call(route, {});
    }
    const vouch = await issueVouch(ann.client.session, ben.memberId);
    await redeemVouch(lockedClient.session, { code: vouch.code, password: NEW_PASSWORD });

    const [lena] = await createTestForum(server, ['Lena Last'], deviceOptions);
    await replaceKeys(lena.client.session, { currentPassword: lena.password, password: NEW_PASSWORD });
  },
};

/** Together they send a valid call of every command and route. */
export const scenarios: Record<string, Scenario> = {
  ...import.meta.glob<Scenario>('../../registry/scenarios/*.ts', { eager: true, import: 'scenario' }),
  accounts: accountsScenario,
};

/** Runs `scenario` in a new forum, with each device's network wrapped. */
export async function runScenario(server: TestServer, scenario: Scenario, wrapNetwork: (network: Network) => Network) {
  const deviceOptions = { overridePlatform: ({ network }) => ({ network: wrapNetwork(network) }) };
  const members = await createTestForum(server, ['Ann Archer', 'Ben Baker', 'Cleo Cruz', 'Dev Desai'], deviceOptions);
  await scenario.run({ server, members, deviceOptions });
  await Promise.allSettled(members.map(({ sync }) => sync.waitUntilSynced()));
}

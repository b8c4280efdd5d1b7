import { deviceReportedStolen, deviceSignedOut } from '@forum/core/features/devices/commands';
import { listDevicesRoute, replaceKeysRoute, signOutDeviceRoute } from '@forum/core/features/devices/routes';
import { MEMBERSHIP_CHANGED_MESSAGE, planKeyRotation } from '@forum/core/features/forum/key-rotation';
import { updateRow } from '@forum/core/sync/changes';
import { refuseUnless } from '@forum/core/sync/errors';
import { forums, members } from '@forum/core/sync/system-tables';
import { auditAccountAction } from '../../accounts/account-audit';
import { sendAccountNotice } from '../../accounts/account-notices';
import { findDevice, revokeDevice } from '../../accounts/devices';
import { ACCOUNT_CHANGED_MESSAGE, prepareKeyReplacement } from '../../accounts/key-replacement';
import { findActiveMembership } from '../../accounts/memberships';
import { requirePassword } from '../../accounts/require-password';
import { defineRouteHandler } from '../../http/route-handler';
import type { ServerFeature } from '../../server-feature';
import { commitAccessChange } from '../membership/access-change';

const listDevices = defineRouteHandler(listDevicesRoute, ({ db }, { caller }) =>
  db.kysely
    .selectFrom('devices')
    .select(['id', 'name', 'isUnlocked', 'createdAt', 'lastSeenAt'])
    .where('userId', '=', caller.userId)
    .where('revokedAt', 'is', null)
    .orderBy('lastSeenAt', 'desc')
    .execute(),
);

const signOutDevice = defineRouteHandler(signOutDeviceRoute, async (context, { params, caller }) => {
  const device = await findDevice(context.db, params.deviceId);
  refuseUnless(device?.userId === caller.userId, 'That device is no longer signed in.');
  await revokeDevice(context, device.id);
  await auditAccountAction(context, caller.userId, deviceSignedOut);
});

const replaceKeys = defineRouteHandler(replaceKeysRoute, async (context, { body, caller: { userId, deviceId } }) => {
  const { keys, rotation } = body;
  const user = await requirePassword(context, userId, body.currentLoginSecret);
  refuseUnless(user.sealedKeyring === body.previousSealedKeyring, ACCOUNT_CHANGED_MESSAGE);
  const replacement = await prepareKeyReplacement(context, { user, deviceId, keys, otherDevices: 'expire' });
  const membership = await findActiveMembership(context.db, userId);

  if (membership) {
    await commitAccessChange(context, membership, { action: deviceReportedStolen }, async (forumContext) => {
      refuseUnless(rotation, MEMBERSHIP_CHANGED_MESSAGE);
      const memberIds = (await forumContext.read.listRows(members, { active: true })).map(({ id }) => id);
      // The stolen identity can open this epoch, which only announces the new one. Content waits for the next.
      const changes = [
        ...(await planKeyRotation(forumContext, rotation, memberIds)),
        updateRow(forums, membership.forumId, { keyRotationRequired: true }),
        // The row's new version makes a direct message in flight be sealed again, for the new public key.
        updateRow(members, membership.memberId, {}),
      ];
      return { changes, inTransaction: replacement.storeKeys };
    });
  } else {
    await context.db.kysely.transaction().execute(replacement.storeKeys);
  }

  const event = 'A device was reported stolen. Your password was changed, and your other devices must sign in again.';
  await sendAccountNotice(context, user, 'A Private Forum device was reported stolen', event);
  return replacement.completeReplacement();
});

export const devicesFeature: ServerFeature = { routes: [listDevices, signOutDevice, replaceKeys] };

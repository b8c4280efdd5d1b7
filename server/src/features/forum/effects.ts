import {
  recordInvite,
  renameProfile,
  revokeInvite,
  rotateForumKey,
  type WrappedInvite,
} from '@forum/core/features/forum/commands';
import { MEMBERSHIP_CHANGED_MESSAGE } from '@forum/core/features/forum/key-rotation';
import { handOverOffice, recordDeparture } from '@forum/core/features/membership/commands';
import { recordVouch } from '@forum/core/features/recovery/commands';
import type { CommandContext } from '@forum/core/sync/command';
import { refuseUnless } from '@forum/core/sync/errors';
import type { ServerServices } from '../../server-context';
import { defineCommandEffect, type CommandEffect, type CommitPlan } from '../../sync/engine-types';
import { deleteForumInviteSecrets, deleteInviteSecret, insertInviteSecret } from './invite-secrets';

function planInviteSecretErasure({ forum }: CommandContext): CommitPlan {
  return { changes: [], inTransaction: (transaction) => deleteForumInviteSecrets(transaction, forum.id) };
}

export function createForumEffects({ secret }: ServerServices): CommandEffect[] {
  function planInviteSecret({ forum }: CommandContext, { id, lookupToken, wrappedKey }: WrappedInvite): CommitPlan {
    // Checked only on the server: a device must accept the command, so that its engine sends the rotation first.
    refuseUnless(!forum.keyRotationRequired, MEMBERSHIP_CHANGED_MESSAGE);
    const inviteSecret = { forumId: forum.id, inviteId: id, lookupToken, wrappedKey };
    return { changes: [], inTransaction: (transaction) => insertInviteSecret(transaction, secret, inviteSecret) };
  }

  return [
    defineCommandEffect(recordInvite, planInviteSecret),
    defineCommandEffect(recordVouch, planInviteSecret),
    defineCommandEffect(revokeInvite, ({ forum }, { id }) => ({
      changes: [],
      inTransaction: (transaction) => deleteInviteSecret(transaction, forum.id, id),
    })),
    defineCommandEffect(rotateForumKey, planInviteSecretErasure),
    defineCommandEffect(recordDeparture, planInviteSecretErasure),
    defineCommandEffect(handOverOffice, planInviteSecretErasure),
    defineCommandEffect(renameProfile, ({ actor }, { displayName }) => ({
      changes: [],
      async inTransaction(transaction) {
        await transaction.updateTable('users').set({ displayName }).where('id', '=', actor.userId).execute();
      },
    })),
  ];
}

import { recordInvite, renameProfile, revokeInvite, rotateForumKey } from '@forum/core/features/forum/commands';
import { MEMBERSHIP_CHANGED_MESSAGE } from '@forum/core/features/forum/key-rotation';
import { refuseUnless } from '@forum/core/sync/errors';
import type { ServerServices } from '../../server-context';
import { defineCommandEffect, type CommandEffect } from '../../sync/engine-types';
import { deleteForumInviteSecrets, deleteInviteSecret, insertInviteSecret } from './invite-secrets';

export function createForumEffects({ secret }: ServerServices): CommandEffect[] {
  return [
    defineCommandEffect(recordInvite, ({ forum }, { id, lookupToken, wrappedKey }) => {
      // Checked only on the server: a device must accept the command, so that its engine sends the rotation first.
      refuseUnless(!forum.keyRotationRequired, MEMBERSHIP_CHANGED_MESSAGE);
      const inviteSecret = { forumId: forum.id, inviteId: id, lookupToken, wrappedKey };
      return { changes: [], inTransaction: (transaction) => insertInviteSecret(transaction, secret, inviteSecret) };
    }),
    defineCommandEffect(revokeInvite, ({ forum }, { id }) => ({
      changes: [],
      inTransaction: (transaction) => deleteInviteSecret(transaction, forum.id, id),
    })),
    defineCommandEffect(rotateForumKey, ({ forum }) => ({
      changes: [],
      inTransaction: (transaction) => deleteForumInviteSecrets(transaction, forum.id),
    })),
    defineCommandEffect(renameProfile, ({ actor }, { displayName }) => ({
      changes: [],
      async inTransaction(transaction) {
        await transaction.updateTable('users').set({ displayName }).where('id', '=', actor.userId).execute();
      },
    })),
  ];
}

import { renameProfile, revokeInvite } from '@forum/core/features/forum/commands';
import { updateRow } from '@forum/core/sync/changes';
import { forums } from '@forum/core/sync/system-tables';
import type { Scenario } from '../support/scenario';

export const scenario: Scenario = {
  textlessColumns: ['invite_codes.code'],
  async run({ server, members: [moderator] }) {
    const { client, sync } = moderator;
    const { id } = await client.issueInvite();
    await sync.execute(revokeInvite, { id });
    await sync.execute(renameProfile, { displayName: 'Ann Archer-Adams' });

    const [{ epoch }] = sync.getLoadedRows(forums);
    const changes = [updateRow(forums, sync.forumId, { keyRotationRequired: true })];
    await server.context.engine.commit(sync.forumId, () => ({ changes }));
    while (sync.getLoadedRows(forums)[0].epoch === epoch) await sync.waitUntilSynced();
  },
};

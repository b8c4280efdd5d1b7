import { handOverOffice, updateForum } from '@forum/core/features/membership/commands';
import { closeForum, leaveForum, removeMember } from '@forum/core/features/membership/operations';
import { recordDataExport } from '@forum/core/features/my-data/commands';
import { issueVouch } from '@forum/core/features/recovery/key-operations';
import { createTestForum } from '../../support/forum';
import type { Scenario } from '../support/scenario';

export const scenario: Scenario = {
  async run({ server, members: [ann, ben, cleo, dev], deviceOptions }) {
    await ann.sync.execute(updateForum, { name: 'Harbour Forum', timeZone: 'Europe/Berlin' });
    await ben.sync.execute(recordDataExport, {});
    await removeMember(ann.client.session, dev.memberId);
    await leaveForum(cleo.client.session, { erasesContent: true });
    await issueVouch(ann.client.session, ben.memberId);
    await ann.sync.execute(handOverOffice, { id: ben.memberId });

    const [lastMember] = await createTestForum(server, ['Lena Last'], deviceOptions);
    await closeForum(lastMember.client.session, { currentPassword: lastMember.password });
  },
};

import {
  deleteUpdate,
  editSharedUpdate,
  saveDraft,
  shareUpdate,
  unshareUpdate,
} from '@forum/core/features/updates/commands';
import { EMPTY_DRAFT, toUpdateContent } from '@forum/core/features/updates/draft-fields';
import { markText, type Scenario } from '../support/scenario';

export const scenario: Scenario = {
  async run({ members: [, { sync }] }) {
    const text = markText('My CFO resigned');
    const content = toUpdateContent({ ...EMPTY_DRAFT, 'business.valley': text });
    const revision = { id: sync.generateId(), entry: { field: 'business.valley', value: text } } as const;
    await sync.execute(saveDraft, { month: '2027-01', revisions: [revision], replacedIds: [] });
    for (const month of ['2027-01', '2027-02', '2027-03']) await sync.execute(shareUpdate, { month, content });
    await sync.execute(editSharedUpdate, { month: '2027-01', content });
    // Unsharing retracts the month's unsent commands.
    await sync.waitUntilSynced();
    await sync.execute(unshareUpdate, { month: '2027-02' });
    await sync.execute(deleteUpdate, { month: '2027-03', revisionIds: [] });
  },
};

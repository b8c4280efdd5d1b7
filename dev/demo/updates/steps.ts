import { saveDraft, shareUpdate } from '@forum/core/features/updates/commands';
import { EMPTY_DRAFT, listFieldEntries, toUpdateContent } from '@forum/core/features/updates/draft-fields';
import { getMonth } from '@forum/core/features/updates/months';
import { getDemoInstant, type DemoForum, type DemoStep } from '../timeline';
import { MEMBER_UPDATES, type DemoUpdate } from './member-updates';
import { NORA_UPDATES } from './nora-updates';

export function listUpdateSteps({ members, today }: DemoForum): DemoStep[] {
  const noraUpdates = NORA_UPDATES.map((values, ageMonths): DemoUpdate => ({ author: 'nora', ageMonths, values }));
  return [...noraUpdates, ...MEMBER_UPDATES].map(({ author, ageMonths, values }, index) => {
    const date = today.subtract({ months: ageMonths });
    const month = getMonth(date.toString());
    const isPrivate = author === 'nora' && ageMonths === 0;
    return {
      at: getDemoInstant(date.subtract({ days: 1 + (index % 3) }), '21:00'),
      actor: members[author],
      async run(sync) {
        const revisions = listFieldEntries(values).map((entry) => ({ id: sync.generateId(), entry }));
        await sync.execute(saveDraft, { month, revisions, replacedIds: [] });
        if (isPrivate) return;
        await sync.execute(shareUpdate, { month, content: toUpdateContent({ ...EMPTY_DRAFT, ...values }) });
      },
    };
  });
}

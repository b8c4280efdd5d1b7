import { difference } from 'es-toolkit/array/difference';
import type { SyncClient } from '../../sync/sync-client-types';
import { formatDate } from '../../time/format';
import { listSectionTexts, listUpdateTexts, SECTIONS } from '../updates/content';
import { readOwnUpdates } from '../updates/draft';
import { draftRevisions, sharedUpdates } from '../updates/tables';
import { definePagedSource, joinPassages, type SearchDocument, type SearchSource } from './source';

export const sharedUpdateSource = definePagedSource(sharedUpdates, ({ id, content, month, memberId }) => ({
  id,
  ...joinPassages([
    ...SECTIONS.flatMap((anchor) => listSectionTexts(content.sections[anchor]).map((text) => ({ anchor, text }))),
    { anchor: 'topic', text: content.topic },
  ]),
  path: `/updates/${month}/${memberId}`,
  label: formatDate(month, 'monthYear'),
  memberId,
  at: null,
}));

/** Leaves out the texts that the shared copy also has, so that each is found once. */
async function readDraftDocuments(sync: SyncClient, months: readonly string[]): Promise<SearchDocument[]> {
  return (await readOwnUpdates(sync, months)).map(({ month, content, shared }) => ({
    id: month,
    text: difference(listUpdateTexts(content), shared ? listUpdateTexts(shared.content) : []).join('\n'),
    path: `/updates?month=${month}`,
    label: `Your draft · ${formatDate(month, 'monthYear')}`,
    memberId: null,
    at: null,
  }));
}

/** One document per month of the member's own drafts. */
export const draftSource: SearchSource = {
  tables: [draftRevisions, sharedUpdates],
  readDocuments: readDraftDocuments,
  async scanDocuments(sync, visit) {
    const months = new Set<string>();
    await sync.scanRows(draftRevisions, (revisions) => {
      for (const { month } of revisions) months.add(month);
      return true;
    });
    for (const month of [...months].sort().reverse()) {
      if (!(await visit(await readDraftDocuments(sync, [month])))) return;
    }
  },
};

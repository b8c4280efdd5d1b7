import type { SectionExporter } from '../my-data/data-export';
import { SECTION_TITLES } from './labels';
import { deepDives, noteRevisions } from './tables';

/** Only the sheets that the member presents: a coach's notes tell another member's story. */
export const exportPreparationSheets: SectionExporter = async (sync) => {
  const entries: string[] = [];
  for (const { id, topic } of await sync.listRows(deepDives, { presenterId: sync.memberId })) {
    const revisions = await sync.listRows(noteRevisions, { deepDiveId: id, authorId: sync.memberId });
    entries.push(...revisions.map(({ section, text }) => `${topic}: ${SECTION_TITLES[section]}\n${text}`));
  }
  return { title: 'Deep dive preparation', entries };
};

import { isEqual } from 'es-toolkit/predicate/isEqual';
import { formatDate } from '../../time/format';
import type { SectionExporter } from '../my-data/data-export';
import { isSectionEmpty, MAX_RATING, SECTIONS, type Section, type SectionContent, type UpdateContent } from './content';
import { readAllOwnUpdates, type OwnUpdate } from './draft';
import { describeRockReview, FIELD_LABELS, SECTION_LABELS } from './labels';

function formatField(label: string, text: string): string[] {
  return text === '' ? [] : [`${label}: ${text}`];
}

function formatSection(section: Section, content: SectionContent): string[] {
  if (isSectionEmpty(content)) return [];
  const lines = [
    SECTION_LABELS[section],
    ...formatField(FIELD_LABELS.rating, content.rating === null ? '' : `${content.rating} of ${MAX_RATING}`),
    ...formatField(FIELD_LABELS.feelings, content.feelings.join(', ')),
    ...formatField(FIELD_LABELS.peak, content.peak),
    ...formatField(FIELD_LABELS.valley, content.valley),
    ...formatField(FIELD_LABELS.significance, content.significance),
    ...formatField(FIELD_LABELS.bigRocks, content.bigRocks.join('; ')),
    ...formatField(FIELD_LABELS.rockReviews, content.rockReviews.map(describeRockReview).join('; ')),
  ];
  return [lines.join('\n')];
}

function formatUpdate(heading: string, { sections, topic }: UpdateContent): string {
  return [
    `${heading}\n${'-'.repeat(heading.length)}`,
    ...SECTIONS.flatMap((section) => formatSection(section, sections[section])),
    ...formatField(FIELD_LABELS.topic, topic),
  ].join('\n\n');
}

/** Returns the shared copy, and the draft if it differs. */
function formatVersions({ month, content, shared }: OwnUpdate): string[] {
  const monthName = formatDate(month, 'monthYear');
  return [
    ...(shared ? [formatUpdate(`${monthName} (shared)`, shared.content)] : []),
    ...(isEqual(content, shared?.content) ? [] : [formatUpdate(`${monthName} (draft)`, content)]),
  ];
}

export const exportUpdates: SectionExporter = async (sync) => ({
  title: 'Monthly updates',
  entries: (await readAllOwnUpdates(sync)).flatMap(formatVersions),
});

import { escape as escapeHtml } from 'es-toolkit/string/escape';
import { formatDate } from '../../time/format';
import { isSectionEmpty, MAX_RATING, SECTIONS, type Section, type SectionContent, type UpdateContent } from './content';
import { describeRockReview, FIELD_LABELS, SECTION_LABELS } from './labels';

const STYLES = `
  @page { margin: 18mm; }
  body { font: 11pt/1.45 Georgia, serif; color: #111; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 24pt; font-weight: normal; }
  h2 { display: flex; justify-content: space-between; margin: 16pt 0 0; padding-top: 8pt; border-top: 0.5pt solid #999;
       font-size: 15pt; font-weight: normal; }
  h3, header p { margin: 8pt 0 2pt; font: 600 8pt sans-serif; letter-spacing: 0.08em; text-transform: uppercase; color: #555; }
  h2, h3 { break-after: avoid; }
  p, ol { margin: 0; white-space: pre-wrap; }
  ol { padding-left: 16pt; }`;

function renderText(label: string, text: string): string {
  return text === '' ? '' : `<h3>${label}</h3><p>${escapeHtml(text)}</p>`;
}

function renderList(label: string, texts: readonly string[]): string {
  const items = texts.map((text) => `<li>${escapeHtml(text)}</li>`).join('');
  return items === '' ? '' : `<h3>${label}</h3><ol>${items}</ol>`;
}

function renderSection(section: Section, content: SectionContent): string {
  if (isSectionEmpty(content)) return '';
  const rating = content.rating === null ? '' : `<span>${content.rating} of ${MAX_RATING}</span>`;
  return [
    `<h2>${SECTION_LABELS[section]}${rating}</h2>`,
    renderText(FIELD_LABELS.feelings, content.feelings.join(', ')),
    renderText(FIELD_LABELS.peak, content.peak),
    renderText(FIELD_LABELS.valley, content.valley),
    renderText(FIELD_LABELS.significance, content.significance),
    renderList(FIELD_LABELS.bigRocks, content.bigRocks),
    renderList(FIELD_LABELS.rockReviews, content.rockReviews.map(describeRockReview)),
  ].join('');
}

/** Returns a self-contained HTML document. Its title holds no name, because printers log the titles of their jobs. */
export function renderPrintDocument(authorName: string, month: string, { sections, topic }: UpdateContent): string {
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>Monthly update</title>',
    `<style>${STYLES}</style></head><body>`,
    `<header><p>${escapeHtml(authorName)} · Confidential</p><h1>${formatDate(month, 'monthYear')}</h1></header>`,
    ...SECTIONS.map((section) => renderSection(section, sections[section])),
    topic === '' ? '' : `<h2>${FIELD_LABELS.topic}</h2><p>${escapeHtml(topic)}</p>`,
    '</body></html>',
  ].join('');
}

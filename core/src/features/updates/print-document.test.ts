import { expect, test } from 'vitest';
import { EMPTY_DRAFT, TEXT_FIELDS, toUpdateContent } from './draft-fields';
import { renderPrintDocument } from './print-document';

test('markup in every text is escaped', () => {
  const markup = '<marquee>';
  const content = toUpdateContent({
    ...EMPTY_DRAFT,
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, markup])),
    'family.feelings': [markup],
    'family.rockReviews': [{ text: markup, outcome: 'done' }],
  });

  const html = renderPrintDocument(markup, '2027-01', content);

  expect(html).not.toContain(markup);
  expect(html.match(/&lt;marquee&gt;/g)).toHaveLength(TEXT_FIELDS.length + 3);
});

test('empty sections and fields are left out', () => {
  const html = renderPrintDocument('Nora', '2027-01', toUpdateContent({ ...EMPTY_DRAFT, 'family.rating': 7 }));

  expect(html).toContain('7 of 10');
  expect(html).not.toMatch(/Business|Peak|topic/);
});

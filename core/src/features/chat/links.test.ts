import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitLinks } from './links';

const listUrls = (text) => splitLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['See https://example.com/a?b=1#c.', ['https://example.com/a?b=1#c']],
  ['(http://example.com/menu), then', ['http://example.com/menu']],
  ['https://example.org/wiki/Forum_(peer_group)', ['https://example.org/wiki/Forum_(peer_group)']],
  ['Https://example.com/Path', ['https://example.com/Path']],
  ['https://example.com\nhttps://example.org', ['https://example.com', 'https://example.org']],
])('finds the links in %j', (text, expected) => {
  expect(listUrls(text)).toEqual(expected);
});

test.each(['javascript:alert(1)', 'ftp://example.com', 'mailto:a@example.com', '//example.com', 'report.zip'])(
  '%s stays text',
  (text) => {
    expect(splitLinks(text)).toEqual([{ text }]);
  },
);

test('the segments join to the original text', () => {
  const textArbitrary = fc
    .array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl()))
    .map((parts) => parts.join(' '));
  const property = fc.property(
    textArbitrary,
    (text) =>
      splitLinks(text)
        .map((segment) => segment.text)
        .join('') === text,
  );

  fc.assert(property, { seed: 1 });
});

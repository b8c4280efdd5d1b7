import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldText, parseQuery } from './matching';
import { buildSnippet } from './snippet';

function formatSnippet(text, query) {
  const parts = buildSnippet(text, parseQuery(query));
  return parts.map((part) => (part.isMatch ? `[${part.text}]` : part.text)).join('');
}

test.each([
  ['Café, then CAFE', 'cafe', '[Café], then [CAFE]'],
  ['Cafe\u0301 Su\u0308d', 'cafe sud', '[Cafe\u0301] [Su\u0308d]'],
  ['Große Straße hier', 'strasse', 'Große [Straße] hier'],
  ['Fuß', 'fus', '[Fuß]'],
  ['🙏 一起吃晚餐吧', '晚餐', '🙏 一起吃[晚餐]吧'],
  ['retreat', 're retreat', '[retreat]'],
  ['It costs $5 (net)', '$5 (net)', 'It costs [$5] [(net)]'],
  ['First line\n\nsecond line', 'second', 'First line [second] line'],
])('%j searched for %j shows %j', (text, query, expectedSnippet) => {
  expect(formatSnippet(text, query)).toBe(expectedSnippet);
});

test('a long text is cut at word boundaries around its first match', () => {
  const text = `${'before '.repeat(500)}target${' after'.repeat(500)}`;
  expect(formatSnippet(text, 'target')).toMatch(/^…(before ){3,6}\[target\]( after){10,25}…$/);
});

test('any substring of a text is highlighted in a well-formed snippet', () => {
  const unit = fc.constantFrom('a', 'B', 'ß', 'É', 'e\u0301', 'ﬁ', 'İ', '한', '晚', 'ｶﾞ', '🙏', '𠮷');
  const context = fc.string({ unit: fc.oneof(unit, fc.constant(' ')), maxLength: 200, size: 'max' });
  const property = fc.property(context, fc.string({ unit, minLength: 1 }), context, (prefix, query, suffix) => {
    const parts = buildSnippet(prefix + query + suffix, parseQuery(query));
    expect(foldText(parts.find(({ isMatch }) => isMatch).text)).toContain(foldText(query));
    expect(parts.every(({ text }) => text.isWellFormed())).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tokenizeMinutes } from './tokenize';

const MEMBERS = [{ id: 'priya', name: 'Priya Castell' }];

test('markers, mentions and unclear mentions are distinct tokens', () => {
  expect(tokenizeMinutes('- Action: call @Priya or @Zed', MEMBERS)).toEqual([
    [
      { type: 'text', text: '- ' },
      { type: 'marker', text: 'Action:' },
      { type: 'text', text: ' call ' },
      { type: 'mention', text: '@Priya' },
      { type: 'text', text: ' or ' },
      { type: 'unclear-mention', text: '@Zed' },
    ],
  ]);
});

test('the tokens of any minutes concatenate to the same minutes', () => {
  const fragments = fc.constantFrom('@', 'Priya', ' ', 'Castell', '\n', 'Action:', '[ ]', '1.', '-', '’s', 'é', '🙂');
  const property = fc.property(fc.string({ unit: fragments, maxLength: 40 }), (minutes) => {
    const lines = tokenizeMinutes(minutes, MEMBERS).map((tokens) => tokens.map(({ text }) => text).join(''));
    expect(lines.join('\n')).toBe(minutes);
  });
  fc.assert(property, { seed: 20270108, numRuns: 500 });
});

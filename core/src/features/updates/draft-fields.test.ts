import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shareUpdate } from './commands';
import { MAX_ROCK_LENGTH, MAX_TEXT_LENGTH } from './content';
import { EMPTY_DRAFT, TEXT_FIELDS, toDraftValues, toUpdateContent } from './draft-fields';

test('content is unchanged by a round trip through draft values', () => {
  const textsArbitrary = fc.dictionary(fc.constantFrom(...TEXT_FIELDS), fc.string());
  const property = fc.property(textsArbitrary, fc.integer({ min: 1, max: 10 }), (texts, rating) => {
    const content = toUpdateContent({ ...EMPTY_DRAFT, ...texts, 'family.rating': rating });
    expect(toUpdateContent(toDraftValues(content))).toEqual(content);
  });
  fc.assert(property, { seed: 4 });
});

test('content leaves out blank big rocks', () => {
  const content = toUpdateContent({ ...EMPTY_DRAFT, 'family.rock1': '  ', 'family.rock3': ' Call Dad ' });

  expect(content.sections.family.bigRocks).toEqual(['Call Dad']);
});

test('an update with every text at its limit fits the sealed column', () => {
  const getLimit = (field) => (field.includes('rock') ? MAX_ROCK_LENGTH : MAX_TEXT_LENGTH);
  const texts = Object.fromEntries(TEXT_FIELDS.map((field) => [field, '\u0001'.repeat(getLimit(field))]));
  const content = toUpdateContent({ ...EMPTY_DRAFT, ...texts });

  expect(shareUpdate.args.safeParse({ month: '2027-01', content }).error).toBeUndefined();
});

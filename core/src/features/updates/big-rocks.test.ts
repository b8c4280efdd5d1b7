import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findFreeRockField, listRocksToReview, reviewRock } from './big-rocks';
import { ROCK_OUTCOMES, updateContentSchema } from './content';
import { EMPTY_DRAFT, toUpdateContent } from './draft-fields';

const text = 'Hire a CFO';

function buildValues([rock1 = '', rock2 = '', rock3 = '']) {
  return { ...EMPTY_DRAFT, 'business.rock1': rock1, 'business.rock2': rock2, 'business.rock3': rock3 };
}

function applyReview(values, outcome) {
  return { ...values, ...reviewRock(values, 'business', [text], { text, outcome }) };
}

function listRocks(values) {
  return toUpdateContent(values).sections.business.bigRocks;
}

test('carrying a rock on appends it to the big rocks', () => {
  expect(listRocks(applyReview(buildValues(['Plan']), 'carried'))).toEqual(['Plan', text]);
});

test('carrying on a rock that is already listed adds no copy', () => {
  expect(listRocks(applyReview(buildValues([text]), 'carried'))).toEqual([text]);
});

test('a rock cannot be carried on beside three others', () => {
  expect(reviewRock(buildValues(['A', 'B', 'C']), 'business', [text], { text, outcome: 'carried' })).toBeUndefined();
});

test('changing the outcome of a carried rock removes its copy', () => {
  expect(listRocks(applyReview(applyReview(EMPTY_DRAFT, 'carried'), 'done'))).toEqual([]);
});

test('changing the outcome of a carried rock keeps a reworded copy', () => {
  const values = { ...applyReview(EMPTY_DRAFT, 'carried'), 'business.rock1': 'Hire an interim CFO' };

  expect(listRocks(applyReview(values, 'dropped'))).toEqual(['Hire an interim CFO']);
});

test('a reviewed rock stays listed after it leaves the previous month', () => {
  expect(listRocksToReview(['Plan'], [{ text, outcome: 'done' }])).toEqual([
    { text: 'Plan', outcome: null },
    { text, outcome: 'done' },
  ]);
});

test.each([
  [[], 'business.rock1'],
  [['', 'B'], 'business.rock3'],
  [['A', '', 'C'], 'business.rock2'],
  [['A', 'B', 'C'], undefined],
])('the free field among %j is %s', (rocks, expected) => {
  expect(findFreeRockField(buildValues(rocks), 'business')).toBe(expected);
});

test('reviews keep the update valid while the previous rocks change', () => {
  const stepArbitrary = fc.record({
    previousRocks: fc.subarray([...'ABCDEF'], { minLength: 1, maxLength: 3 }),
    index: fc.nat(),
    outcome: fc.constantFrom(null, ...ROCK_OUTCOMES),
  });
  const property = fc.property(fc.array(stepArbitrary), (steps) => {
    let values = EMPTY_DRAFT;
    for (const { previousRocks, index, outcome } of steps) {
      const rocks = listRocksToReview(previousRocks, values['business.rockReviews']);
      const review = { text: rocks[index % rocks.length].text, outcome };
      values = { ...values, ...reviewRock(values, 'business', previousRocks, review) };
      expect(updateContentSchema.safeParse(toUpdateContent(values)).error).toBeUndefined();
    }
  });
  fc.assert(property, { seed: 4 });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getPlottedScore } from './plotted-score';
import { DIMENSIONS, mapDimensions } from './scores';

test('plotted scores are distinct and within a quarter point of their scores', () => {
  fc.assert(
    fc.property(fc.record(mapDimensions(() => fc.integer({ min: 9, max: 10 }))), (scores) => {
      const plottedScores = mapDimensions((dimension) => getPlottedScore(scores, dimension, DIMENSIONS));

      expect(new Set(Object.values(plottedScores)).size).toBe(DIMENSIONS.length);
      for (const dimension of DIMENSIONS)
        expect(Math.abs(plottedScores[dimension] - scores[dimension])).toBeLessThan(0.25);
    }),
    { seed: 4 },
  );
});

test('a dimension plotted alone is drawn at its exact score', () => {
  expect(
    getPlottedScore(
      mapDimensions(() => 7),
      'health',
      ['health'],
    ),
  ).toBe(7);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DIMENSIONS } from './scores';
import { findDimensionAt, getScoreAt, getScoreRadius, getSectorPoint } from './wheel-geometry';

test('a point on the arc drawn for a score selects that dimension and score', () => {
  const angularOffsets = fc.double({ min: -0.49, max: 0.49, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...DIMENSIONS),
      angularOffsets,
      fc.integer({ min: 1, max: 10 }),
      (dimension, offset, score) => {
        const point = getSectorPoint(dimension, offset, getScoreRadius(score));

        expect(findDimensionAt(point)).toBe(dimension);
        expect(getScoreAt(dimension, point)).toBeCloseTo(score);
      },
    ),
    { seed: 4 },
  );
});

test.each([
  ['the hub', { x: 5, y: -10 }],
  ['a corner outside the rim', { x: 95, y: 95 }],
])('%s selects no dimension', (_, point) => {
  expect(findDimensionAt(point)).toBeUndefined();
});

test('dragging beyond the rim gives the maximum', () => {
  expect(getScoreAt('business', { x: 0, y: -400 })).toBe(10);
});

test('dragging past the centre gives the minimum', () => {
  expect(getScoreAt('business', { x: 0, y: 90 })).toBe(1);
});

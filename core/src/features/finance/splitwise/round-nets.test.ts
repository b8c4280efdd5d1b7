import { sum, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roundNets } from './round-nets';

const UNIT = 100;
const rowArbitrary = fc
  .array(fc.oneof(fc.constant(0), fc.integer({ min: -99_999, max: 99_999 })), { minLength: 5, maxLength: 5 })
  .map((values) => [...values, -sum(values)]);
const rowsArbitrary = fc.array(rowArbitrary, { minLength: 1, maxLength: 80, size: 'max' });

test('every rounded row sums to zero', () => {
  const property = fc.property(rowsArbitrary, (rows) => roundNets(rows, UNIT).every((row) => sum(row) === 0));
  fc.assert(property, { seed: 5 });
});

test('every total stays within one unit of the exact total', () => {
  const property = fc.property(rowsArbitrary, fc.nat(5), (rows, index) => {
    const roundedTotal = sumBy(roundNets(rows, UNIT), (row) => row[index] * UNIT);

    expect(Math.abs(roundedTotal - sumBy(rows, (row) => row[index]))).toBeLessThan(UNIT);
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});

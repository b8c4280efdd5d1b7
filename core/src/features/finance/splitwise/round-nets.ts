import { sum } from 'es-toolkit/math/sum';

export function addVectors(first: readonly number[], second: readonly number[]): number[] {
  return first.map((value, index) => value + (second[index] ?? 0));
}

/** Rounds zero-sum `values` to whole `unit`s that sum to zero. The largest remainders plus `errors` round up. */
function roundToZeroSum(values: readonly number[], unit: number, errors: readonly number[] = []): number[] {
  const floors = values.map((value) => Math.floor(value / unit));
  const roundedUpIndexes = values
    .map((value, index) => ({ index, remainder: value - Math.floor(value / unit) * unit }))
    .filter(({ remainder }) => remainder > 0)
    .map(({ index, remainder }) => ({ index, priority: remainder + (errors[index] ?? 0) }))
    .sort((first, second) => second.priority - first.priority)
    .slice(0, -sum(floors))
    .map(({ index }) => index);
  return floors.map((floor, index) => (roundedUpIndexes.includes(index) ? floor + 1 : floor));
}

/**
 * Converts the zero-sum `rows` of one currency to whole `unit`s. Each row still sums to zero, and each person's total
 * ends less than one unit from the exact total, so a person whom the file shows as settled is settled.
 */
export function roundNets(rows: readonly (readonly number[])[], unit: number): number[][] {
  let errors: number[] = [];
  const roundedRows = rows.map((row) => {
    const roundedRow = roundToZeroSum(row, unit, errors);
    const rowErrors = row.map((value, index) => value - (roundedRow[index] ?? 0) * unit);
    errors = addVectors(rowErrors, errors);
    return roundedRow;
  });
  if (errors.every((error) => Math.abs(error) < unit)) return roundedRows;

  const correction = roundToZeroSum(errors, unit);
  const correctedIndex = rows.findLastIndex((row) => row.some((value) => value % unit !== 0));
  return roundedRows.map((row, index) => (index === correctedIndex ? addVectors(row, correction) : row));
}

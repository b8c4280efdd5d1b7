const MAX_DEPTH = 16;
const MAX_COLLECTION_SIZE = 20_000;
const MAX_VALUE_COUNT = 500_000;

/** Returns `Infinity` for a value that is nested too deeply or has too large an array or object. */
function countValues(value: unknown, depth: number): number {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return 1;
  const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
  if (depth >= MAX_DEPTH || children.length > MAX_COLLECTION_SIZE) return Infinity;
  return children.reduce<number>((count, child) => count + countValues(child, depth + 1), 1);
}

/** Call before a schema parses `input`: zod reports every invalid element of an array before it checks the length. */
export function isWithinInputLimits(input: unknown): boolean {
  return countValues(input, 0) <= MAX_VALUE_COUNT;
}

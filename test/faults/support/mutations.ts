import { partition } from 'es-toolkit/array';
import fc from 'fast-check';

const SEED = 20_270_108;
const ARBITRARY_VALUE_COUNT = 3;
const INVALID_SAMPLE_SIZE = 8;
const ID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const DEEP_VALUE = JSON.parse(`${'['.repeat(1000)}${']'.repeat(1000)}`);
const WIDE_VALUE = Array.from({ length: 30_000 }, () => ({}));

const UNKNOWN_ID = '11111111-1111-4111-8111-111111111111';
const BAD_KEYS = ['', 'abc\0def', 'abc\ud800', '__proto__', 'constructor', UNKNOWN_ID];

const BAD_VALUES = [
  ...[undefined, null, true, false, [], {}, [null]],
  ...[0, -1, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER, Number.MAX_VALUE],
  ...[' ', '\udc00abc', '\u202eabc', '😀'.repeat(30), 'x'.repeat(10_000), "'); --"],
  ...['XXX', '+23:59', 'Etc/GMT-14', '0000-01', '9999-12', '2027-13'],
  ...['0000-01-01', '1000-01-01', '1969-12-31', '2999-12-31', '9999-12-31', '2027-02-30'].flatMap((date) => [
    date,
    `${date}T00:00:00.000Z`,
    `${date}T23:59:59.999Z`,
  ]),
  '00000000-0000-0000-0000-000000000000',
  ...BAD_KEYS,
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: SEED, numRuns: ARBITRARY_VALUE_COUNT }),
];

/** Returns copies of `value` in which one node or key is replaced or removed, or one array element is duplicated. */
function listMutations(value: unknown, replacements: unknown[]): unknown[] {
  if (typeof value !== 'object' || value === null) return replacements;
  // The server refuses all plaintext in place of a ciphertext alike.
  if ('$sealed' in value) return [undefined, 'plaintext', { $sealed: '' }, { $sealed: `${value.$sealed}\0` }];
  if (Array.isArray(value)) {
    const [first, ...rest] = value;
    const changedArrays = listMutations(first, replacements).map((mutation) => [mutation, ...rest]);
    return [...replacements, ...changedArrays, [first, ...value], [...value].reverse()];
  }
  const changedObjects = Object.entries(value).flatMap(([key, child]) => [
    ...listMutations(child, replacements).map((mutation) => ({ ...value, [key]: mutation })),
    ...(key.match(ID_PATTERN) ? BAD_KEYS.map((newKey) => ({ ...value, [key]: undefined, [newKey]: child })) : []),
  ]);
  return [...replacements, ...changedObjects];
}

/**
 * Returns bad variants of `validInput`: every one for which `passesSchema` holds, because those reach the handler, and
 * a seeded sample of the rest. Each id in the input or in `otherIds` is also tried in each place.
 */
export function generateBadInputs(
  validInput: unknown,
  passesSchema: (input: unknown) => boolean,
  otherIds: string[] = [],
) {
  const validText = JSON.stringify(validInput);
  const ids = new Set([...(validText.match(ID_PATTERN) ?? []), ...otherIds]);
  const texts = new Set(
    listMutations(validInput, [...BAD_VALUES, ...ids]).map((input) => JSON.stringify(input ?? null)),
  );
  texts.delete(validText);

  const inputs = [...texts].map((text) => JSON.parse(text));
  const [parsableInputs, invalidInputs] = partition(inputs, passesSchema);
  const oversizedInputs = Object.entries(validInput)
    .filter(([, child]) => typeof child === 'object')
    .flatMap(([key]) => [DEEP_VALUE, WIDE_VALUE].map((value) => ({ ...validInput, [key]: value })));
  const sample = fc.sample(fc.constantFrom(...invalidInputs), { seed: SEED, numRuns: INVALID_SAMPLE_SIZE });
  return [...sample, ...oversizedInputs, ...parsableInputs];
}

/** Shortens long strings, for a failure message. */
export function describeInput(input: unknown): string {
  return String(JSON.stringify(input))
    .replace(/([\w.-]{40})[\w.-]+/g, '$1…')
    .slice(0, 600);
}

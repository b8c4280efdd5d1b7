import { uniq } from 'es-toolkit/array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_CHANGES_PER_COMMIT } from '../protocol';
import { auditEvents } from '../system-tables';
import { getSegmentKey, getSegmentNumber } from './segment-keys';
import { SegmentList, takeSegmentKeys } from './segment-list';

const getKey = (locator) => getSegmentKey(auditEvents, locator);

it('lists the keys of a range in order, whatever order they were added in', () => {
  const sequences = fc.nat(5000).map((version) => version * MAX_CHANGES_PER_COMMIT);
  const partitions = fc.constantFrom('', 'a', 'ba', 'b/a');
  const locatorLists = fc.array(fc.record({ sequence: sequences, partition: partitions }), { size: 'medium' });
  const ranges = fc.record({
    partition: fc.option(partitions, { nil: undefined }),
    before: fc.option(sequences, { nil: Infinity }),
    after: fc.option(sequences, { nil: -1 }),
  });

  const property = fc.property(locatorLists, ranges, (locators, range) => {
    const list = new SegmentList(auditEvents, []);
    for (const locator of locators) list.addKey(getKey(locator));
    const expectedLocators = locators
      .filter(({ partition }) => range.partition === undefined || partition === range.partition)
      .filter(({ sequence }) => getSegmentNumber(sequence) >= getSegmentNumber(range.after))
      .filter(({ sequence }) => getSegmentNumber(sequence) <= getSegmentNumber(range.before));

    expect(list.listKeys(range)).toEqual(uniq(expectedLocators.map(getKey)).sort());
  });

  fc.assert(property, { seed: 1 });
});

it('takes all partitions of a segment number together', () => {
  const firstKeys = ['a', 'b'].map((partition) => getKey({ sequence: 0, partition }));
  const laterKey = getKey({ sequence: 1000 * MAX_CHANGES_PER_COMMIT, partition: 'a' });
  const keys = [...firstKeys, laterKey];

  expect(takeSegmentKeys(keys, 1)).toEqual(firstKeys);
  expect(keys).toEqual([laterKey]);
});

import { uniq } from 'es-toolkit/array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_CHANGES_PER_COMMIT } from '../protocol';
import { auditEvents } from '../system-tables';
import { getPagedSegmentKey, getSegmentKey, getSegmentNumber } from './segment-keys';
import { SegmentList } from './segment-list';

const getKey = (locator) => getSegmentKey(auditEvents, locator);

it('lists exactly the added keys that can hold rows of a range', () => {
  const sequences = fc.nat(5000).map((version) => version * MAX_CHANGES_PER_COMMIT);
  const partitions = fc.constantFrom('', 'a', 'b/a', '__proto__');
  const locatorLists = fc.array(fc.record({ sequence: sequences, partition: partitions }), { size: 'medium' });
  const ranges = fc.record({
    partition: fc.option(partitions, { nil: undefined }),
    before: fc.option(sequences, { nil: Infinity }),
    after: fc.option(sequences, { nil: -1 }),
  });

  const property = fc.property(locatorLists, ranges, (locators, range) => {
    const list = new SegmentList(auditEvents).addKeys(locators.map(getKey));
    const expectedLocators = locators
      .filter(({ partition }) => range.partition === undefined || partition === range.partition)
      .filter(({ sequence }) => getSegmentNumber(sequence) >= getSegmentNumber(range.after))
      .filter(({ sequence }) => getSegmentNumber(sequence) <= getSegmentNumber(range.before));

    const keys = list.listKeys(list.listNumbers(range), range.partition);

    expect(keys.sort()).toEqual(uniq(expectedLocators.map(getKey)).sort());
  });

  fc.assert(property, { seed: 1 });
});

it('lists segment numbers newest first, whatever order they were added in', () => {
  const keys = [9, 100, 20].map((segmentNumber) => getPagedSegmentKey(auditEvents, segmentNumber, 'a'));

  const list = new SegmentList(auditEvents).addKeys(keys);

  expect(list.listNumbers({ partition: 'a', before: Infinity, after: -1 })).toEqual([100, 20, 9]);
});

it('keeps its identity when it already has a key', () => {
  const list = new SegmentList(auditEvents, [['a', [1]]]);

  expect(list.addKeys([getPagedSegmentKey(auditEvents, 1, 'a')])).toBe(list);
});

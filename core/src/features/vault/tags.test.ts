import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupTags, parseTagNames, planTagChanges, tagFormSchema } from './tags';

const TAGS = [
  { id: 't1', mediaId: 'a', name: 'Hike' },
  { id: 't2', mediaId: 'a', name: 'Lake' },
  { id: 't3', mediaId: 'b', name: 'lake' },
];

test.each([
  ['lake, autumn   retreat', ['lake', 'autumn retreat']],
  ['#lake #hike,#dinner', ['lake', 'hike', 'dinner']],
  ['Lake; lake\nLAKE', ['Lake']],
  ['C# workshop，晚餐', ['C# workshop', '晚餐']],
  [' , ', []],
])('parseTagNames(%j)', (text, expected) => {
  expect(parseTagNames(text)).toEqual(expected);
});

test('parsed names are never empty or padded', () => {
  const property = fc.property(fc.string(), (text) =>
    parseTagNames(text).every((name) => name !== '' && name === name.trim()),
  );
  fc.assert(property, { seed: 1 });
});

test('the form refuses a tag over the length limit', () => {
  expect(() => tagFormSchema.parse({ checkedNames: [], text: `lake, ${'x'.repeat(31)}` })).toThrow('at most 30');
});

test('groups ignore letter case, and the most used comes first', () => {
  expect(groupTags(TAGS).map(({ name, mediaIds }) => [name, [...mediaIds]])).toEqual([
    ['Lake', ['a', 'b']],
    ['Hike', ['a']],
  ]);
});

test('a tag is added in its existing spelling, to the items that lack it', () => {
  const { additions } = planTagChanges(TAGS, ['a', 'b'], { previousNames: [], names: ['HIKE', 'hike'] });

  expect(additions).toEqual([{ mediaId: 'b', name: 'Hike' }]);
});

test('unchecking a tag removes every spelling of it, and no other tag', () => {
  expect(planTagChanges(TAGS, ['a', 'b'], { previousNames: ['Lake'], names: [] }).removedIds).toEqual(['t2', 't3']);
});
